import editions from "./data/dialEditions.json";
import models from "./data/models.json";
import type { DumbbellModel, NamedModel, Units } from "./types";

export function getModelName(model: NamedModel): string {
  return models[model].name;
}

/** A model's steps as printed on its dial, in the given units. */
export function getStandardSteps(model: DumbbellModel, units: Units): number[] {
  return models[model][units];
}

export interface DialEdition {
  model: DumbbellModel;
  units: Units;
  kind:
    | "even"
    | "wholeNumbers"
    | "halves"
    | "twistHandle"
    | "block"
    | "screwLock"
    | "magnets";
  steps: number[];
}

/** The dials to choose from for `model` in `units`. Empty where there is only the standard one. */
export function getDialEditions(
  model: DumbbellModel,
  units: Units,
): DialEdition[] {
  const listed = (editions as DialEdition[]).filter(
    (edition) => edition.model === model && edition.units === units,
  );
  if (model === "other" || listed.length === 0) return listed;
  return [
    { model, units, kind: "even", steps: getStandardSteps(model, units) },
    ...listed,
  ];
}
