import type {
  ExerciseMetadata,
  Muscle,
  MuscleGroup,
} from "../../catalog/types";
import { maxBy, sumBy } from "../../utils/collections";
import { countDaysBetween } from "../dates";
import type { LocalDay } from "../types";

/** A common guide for muscle growth: about this many working sets per group and week. */
export const WEEKLY_SET_GUIDE = 10;
const MAX_BEHIND_COUNT = 3;
const RECOVERY_DAYS = 2;

export type BodyRegion = Exclude<MuscleGroup, "full_body">;

export const REGION_MUSCLES: Record<BodyRegion, readonly Muscle[]> = {
  chest: ["chest", "serratus"],
  back: ["lats", "traps", "upperBack", "lowerBack"],
  shoulders: ["frontDelt", "sideDelt", "rearDelt"],
  biceps: ["biceps", "forearms"],
  triceps: ["triceps"],
  legs: ["quads", "glutes", "hamstrings", "adductors", "calves"],
  core: ["abs", "obliques"],
};

const REGIONS = Object.keys(REGION_MUSCLES) as BodyRegion[];

export interface ExerciseSetCount {
  exerciseId: string;
  /** Working sets within the date range that was asked for. */
  setCount: number;
}

export interface ExerciseActivity extends ExerciseSetCount {
  /** Its latest workout, within the date range or before it. */
  lastDay: LocalDay;
}

export interface RegionSetCount {
  region: BodyRegion;
  setCount: number;
}

export interface RegionLoad extends RegionSetCount {
  /** Null if it was never trained. */
  daysSince: number | null;
}

type Worked = Pick<
  ExerciseMetadata,
  "category" | "muscleGroup" | "primaryMuscles"
>;

/** A full-body exercise counts for every group that one of its main muscles is in. */
function worksRegion(
  { category, muscleGroup, primaryMuscles }: Worked,
  region: BodyRegion,
): boolean {
  if (category !== "strength") return false;
  return muscleGroup === "full_body"
    ? primaryMuscles.some((muscle) => REGION_MUSCLES[region].includes(muscle))
    : muscleGroup === region;
}

/** Returns the sets of every muscle group, divided by `weekCount`. */
export function countRegionSets(
  setCounts: readonly ExerciseSetCount[],
  getExercise: (id: string) => Worked,
  weekCount = 1,
): RegionSetCount[] {
  return REGIONS.map((region) => {
    const total = sumBy(setCounts, ({ exerciseId, setCount }) =>
      worksRegion(getExercise(exerciseId), region) ? setCount : 0,
    );
    return { region, setCount: total / weekCount };
  });
}

export function getRegionLoads(
  activity: readonly ExerciseActivity[],
  getExercise: (id: string) => Worked,
  today: LocalDay,
): RegionLoad[] {
  return countRegionSets(activity, getExercise).map(({ region, setCount }) => {
    const gaps = activity
      .filter(({ exerciseId }) => worksRegion(getExercise(exerciseId), region))
      .map(({ lastDay }) => countDaysBetween(lastDay, today));
    const daysSince = gaps.length > 0 ? Math.min(...gaps) : null;
    return { region, setCount, daysSince };
  });
}

/**
 * Returns the rested groups furthest below half the guide, given the `loads` of the last 7 days.
 * On a tie the longer gap comes first, and a group that the user never trains comes last.
 */
export function findBehindRegions(loads: readonly RegionLoad[]): RegionLoad[] {
  return loads
    .filter(({ setCount }) => setCount < WEEKLY_SET_GUIDE / 2)
    .filter(({ daysSince }) => daysSince === null || daysSince >= RECOVERY_DAYS)
    .sort(
      (a, b) =>
        a.setCount - b.setCount || (b.daysSince ?? 0) - (a.daysSince ?? 0),
    )
    .slice(0, MAX_BEHIND_COUNT);
}

/** Returns the exercise with the most sets, counting a set once for each muscle that it works. */
export function findMainLift(
  setCounts: readonly ExerciseSetCount[],
  getExercise: (
    id: string,
  ) => Pick<ExerciseMetadata, "primaryMuscles" | "secondaryMuscles">,
): ExerciseSetCount | undefined {
  return maxBy(setCounts, ({ exerciseId, setCount }) => {
    const { primaryMuscles, secondaryMuscles } = getExercise(exerciseId);
    return (
      setCount * Math.max(1, primaryMuscles.length + secondaryMuscles.length)
    );
  });
}
