import { z } from "zod";
import models from "./data/models.json";
import { getDialEditions, getStandardSteps } from "./dials";
import { DUMBBELL_MODELS, UNITS } from "./types";

const steps = z.array(z.number().positive());
const modelsSchema = z.record(
  z.enum(DUMBBELL_MODELS),
  z.strictObject({ name: z.string().min(1).optional(), lb: steps, kg: steps }),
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
    expect(getStandardSteps(model, units)).toEqual(expected);
  });
});

describe("the dial editions", () => {
  it("have strictly ascending steps", () => {
    const editions = DUMBBELL_MODELS.flatMap((model) =>
      UNITS.flatMap((units) => getDialEditions(model, units)),
    );
    for (const edition of editions)
      expect(edition.steps).toEqual(
        [...new Set(edition.steps)].sort((a, b) => a - b),
      );
  });

  it.each([
    ["manual_a", [25, 24, 24]],
    ["manual_b", [40, 41, 40]],
  ])("of %s begin with its standard steps", (model, maxSteps) => {
    const editions = getDialEditions(model, "kg");
    expect(editions[0].steps).toEqual(getStandardSteps(model, "kg"));
    expect(editions.map((edition) => edition.steps.at(-1))).toEqual(maxSteps);
  });
});
