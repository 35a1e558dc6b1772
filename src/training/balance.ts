import type { ExerciseFacts, Muscle, MuscleGroup } from "../catalog/types";
import { sumBy } from "../utils/collections";
import { daysBetween } from "./dates";
import type { LocalDay } from "./types";

const NEGLECTED_AFTER_DAYS = 14;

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

export interface ExerciseActivity {
  exerciseId: string;
  /** Working sets within the span that was asked for. */
  setCount: number;
  /** Its latest workout, within the span or not. */
  lastDay: LocalDay;
}

export interface RegionLoad {
  region: BodyRegion;
  setCount: number;
  /** Null if it was never trained. */
  daysSince: number | null;
  neglected: boolean;
}

type Worked = Pick<ExerciseFacts, "muscleGroup" | "primaryMuscles">;

/** A full-body exercise counts for every group that one of its main muscles is in. */
function works(
  { muscleGroup, primaryMuscles }: Worked,
  region: BodyRegion,
): boolean {
  return muscleGroup === "full_body"
    ? primaryMuscles.some((muscle) => REGION_MUSCLES[region].includes(muscle))
    : muscleGroup === region;
}

/** Sets per muscle group, most first. */
export function regionLoads(
  activity: readonly ExerciseActivity[],
  exerciseOf: (id: string) => Worked,
  { firstDay, today }: { firstDay: LocalDay; today: LocalDay },
): RegionLoad[] {
  return (Object.keys(REGION_MUSCLES) as BodyRegion[])
    .map((region) => {
      const done = activity.filter(({ exerciseId }) =>
        works(exerciseOf(exerciseId), region),
      );
      const gaps = done.map(({ lastDay }) => daysBetween(lastDay, today));
      const daysSince = gaps.length > 0 ? Math.min(...gaps) : null;
      return {
        region,
        setCount: sumBy(done, ({ setCount }) => setCount),
        daysSince,
        neglected:
          (daysSince ?? daysBetween(firstDay, today)) > NEGLECTED_AFTER_DAYS,
      };
    })
    .sort((a, b) => b.setCount - a.setCount);
}
