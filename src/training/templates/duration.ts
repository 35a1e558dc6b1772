import type { ExerciseMetadata } from "../../catalog/types";
import type { TemplateItem, TemplateSet } from "../types";
import { needsRestBetween, orderSets } from "../workout/setOrder";

const SECONDS_TO_PICK_UP = 10;
const SECONDS_TO_SET_UP = 30;

type Tempo = Pick<ExerciseMetadata, "category" | "perSide" | "secondsPerRep">;
type TimedItem = Omit<TemplateItem, "weightMode">;

function estimateSetSeconds(
  { range }: Pick<TemplateSet, "range">,
  { perSide, secondsPerRep }: Tempo,
): number {
  const amount = (range.min + range.max) / 2;
  const sideSeconds = range.metric === "reps" ? amount * secondsPerRep : amount;
  return SECONDS_TO_PICK_UP + sideSeconds * (perSide ? 2 : 1);
}

/** Adds up the setup, the sets at the middle of their ranges, and the rests between them. */
export function estimateSeconds(
  items: readonly TimedItem[],
  getExercise: (id: string) => Tempo,
  defaultRestSec: number,
): number {
  const orderedSets = orderSets(items);
  const setUpCount = items.filter(
    (item) => getExercise(item.exerciseId).category !== "warmup",
  ).length;
  let seconds = setUpCount * SECONDS_TO_SET_UP;
  for (const [index, current] of orderedSets.entries()) {
    const { item, set } = current;
    const next = orderedSets[index + 1];
    seconds += estimateSetSeconds(set, getExercise(item.exerciseId));
    if (next && needsRestBetween(current, next))
      seconds += item.restSec ?? defaultRestSec;
  }
  return seconds;
}

export function estimateMinutes(
  items: readonly TimedItem[],
  getExercise: (id: string) => Tempo,
  defaultRestSec: number,
): number {
  return Math.round(estimateSeconds(items, getExercise, defaultRestSec) / 60);
}
