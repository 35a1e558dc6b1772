import models from "./data/models.json";
import type { DumbbellModel, Units } from "./types";

export function modelName(model: DumbbellModel): string {
  return models[model].name;
}

/** A model's steps as printed on its dial, in the given units. */
export function standardSteps(model: DumbbellModel, units: Units): number[] {
  return models[model][units];
}
