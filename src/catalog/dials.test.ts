import { z } from "zod";
import models from "./data/models.json";
import { standardSteps } from "./dials";
import { DUMBBELL_MODELS } from "./types";

const steps = z.array(z.number().positive());
const modelsSchema = z.record(
  z.enum(DUMBBELL_MODELS),
  z.strictObject({ name: z.string().min(1), lb: steps, kg: steps }),
);

const range = (from, to, by) =>
  Array.from({ length: (to - from) / by + 1 }, (_, index) => from + index * by);

describe("the dumbbell models", () => {
  it("fit their schema", () => {
    expect(modelsSchema.parse(models)).toEqual(models);
  });

  it.each([
    ["manual_a", "lb", [...range(5, 25, 2.5), ...range(30, 50, 5), 52.5]],
    ["manual_a", "kg", range(2.5, 25, 2.5)],
    ["manual_b", "lb", range(10, 90, 5)],
    ["manual_b", "kg", range(5, 40, 2.5)],
    ["connected", "lb", [...range(5, 25, 2.5), ...range(30, 60, 5)]],
    ["connected", "kg", range(2.5, 27.5, 2.5)],
  ])("give %s its %s steps", (model, units, expected) => {
    expect(standardSteps(model, units)).toEqual(expected);
  });
});
