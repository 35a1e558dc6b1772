import type { ExerciseMetadata, Pattern } from "../../catalog/types";
import { fitWorkout } from "../fitting/fitWorkout";
import type { FitContext } from "../fitting/types";
import type { BodyRegion } from "../history/balance";
import { getStartRange } from "../templates/ranges";
import { createTemplateItem } from "../templates/templates";
import type { TemplateItem } from "../types";
import {
  getCandidates,
  LARGE_REGIONS,
  REGION_MOVEMENTS,
  sortRegions,
} from "./movements";

/** For a user who has set no minutes per workout. */
export const DEFAULT_BUILT_MINUTES = 30;

const MIN_SET_COUNT = 2;
const USUAL_SET_COUNT = 3;
const MAX_SET_COUNT = 4;
const ISOLATION_REPS = 12;

/** Compound lifts need the most energy, and a rested core. */
const PATTERN_ORDER: Record<Pattern, number> = {
  squat: 0,
  hinge: 0,
  push: 0,
  pull: 0,
  isolation: 1,
  core: 2,
};

export interface BuildRequest {
  regions: BodyRegion[];
  /** Each value picks other versions of the same movements. 0 picks the most common. */
  variant?: number;
}

export interface BuiltWorkout {
  /** The requested regions that got an exercise, largest first. */
  regions: BodyRegion[];
  items: TemplateItem[];
}

interface Slot {
  region: BodyRegion;
  exercise: ExerciseMetadata;
  /** Its index among its region's essential slots, or among the others. */
  rank: number;
  isEssential: boolean;
  /** 0 while it is not in the workout. */
  setCount: number;
}

function createSlots(
  region: BodyRegion,
  variant: number,
  context: FitContext,
): Slot[] {
  const slots: Slot[] = [];
  for (const movement of REGION_MOVEMENTS[region]) {
    const candidates = getCandidates(movement, context).filter(
      ({ id }) => !slots.some((slot) => slot.exercise.id === id),
    );
    const exercise = candidates[variant % candidates.length];
    if (!exercise) continue;
    const isEssential = movement.isEssential ?? slots.length === 0;
    const rank = slots.filter(
      (slot) => slot.isEssential === isEssential,
    ).length;
    slots.push({ region, exercise, rank, isEssential, setCount: 0 });
  }
  return slots;
}

function createItem({ exercise, setCount }: Slot): TemplateItem {
  const isLoadedIsolation =
    exercise.pattern === "isolation" && exercise.loadType === "dumbbell";
  const target = isLoadedIsolation ? ISOLATION_REPS : getStartRange(exercise);
  return createTemplateItem(exercise.id, setCount, target);
}

function getOrder({ region, exercise }: Slot): number {
  // A close-grip press would tire the triceps before the main presses.
  return PATTERN_ORDER[region === "triceps" ? "isolation" : exercise.pattern];
}

function createItems(slots: readonly Slot[]): TemplateItem[] {
  return slots
    .filter(({ setCount }) => setCount > 0)
    .sort((a, b) => getOrder(a) - getOrder(b))
    .map(createItem);
}

/**
 * Fills `minutes` with the movements of `regions`, taking the regions in turn.
 * It ends early where more sets would exceed what the regions need.
 */
export function buildWorkout(
  { regions, variant = 0 }: BuildRequest,
  minutes: number,
  context: FitContext,
): BuiltWorkout {
  const slots = sortRegions(regions)
    .flatMap((region) => createSlots(region, variant, context))
    .sort(
      (a, b) =>
        Number(b.isEssential) - Number(a.isEssential) || a.rank - b.rank,
    );

  /** Has no effect if the Preview would then have to trim the workout. */
  function raiseSetCount(slot: Slot, setCount: number): void {
    const previousSetCount = slot.setCount;
    slot.setCount = setCount;
    const { changes } = fitWorkout(createItems(slots), context, { minutes });
    if (changes.length > 0) slot.setCount = previousSetCount;
  }

  // Long rests can leave room for nothing, and the Preview then trims this one exercise.
  if (slots[0]) slots[0].setCount = MIN_SET_COUNT;

  const essentials = slots.filter((slot) => slot.isEssential);
  for (const setCount of [MIN_SET_COUNT, USUAL_SET_COUNT])
    for (const slot of essentials) raiseSetCount(slot, setCount);

  for (const slot of slots.filter((slot) => !slot.isEssential))
    for (const setCount of [MIN_SET_COUNT, USUAL_SET_COUNT])
      raiseSetCount(slot, setCount);

  if (context.experience !== "beginner")
    for (const slot of essentials)
      if (LARGE_REGIONS.includes(slot.region))
        raiseSetCount(slot, MAX_SET_COUNT);

  const usedSlots = slots.filter(({ setCount }) => setCount > 0);
  return {
    regions: sortRegions(usedSlots.map(({ region }) => region)),
    items: createItems(slots),
  };
}
