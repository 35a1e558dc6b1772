import { DAY } from "../../src/training/dates";

interface HevyExercise {
  name: string;
  weightKg?: number;
  reps?: number;
  supersetId?: number;
  setTypes?: string[];
}

type HevyWorkout = readonly [title: string, exercises: readonly HevyExercise[]];

const HEADER =
  "title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe";

/** Writes `workouts` two days apart, the last on the day of `lastAt`. An exercise has three sets of 10 by default. */
export function createHevyCsv(
  workouts: readonly HevyWorkout[],
  lastAt = Date.UTC(2026, 0, 3),
): string {
  const rows = workouts.flatMap(([title, exercises], index) => {
    const date = new Date(lastAt - 2 * DAY * (workouts.length - 1 - index));
    const day = date.toUTCString().slice(5, 16);
    return exercises.flatMap(
      ({
        name,
        weightKg,
        reps = 10,
        supersetId,
        setTypes = ["normal", "normal", "normal"],
      }) =>
        setTypes.map(
          (type, setIndex) =>
            `${title},"${day}, 18:00","${day}, 18:40",,${name},${supersetId ?? ""},,${setIndex},${type},${weightKg ?? ""},${reps},,,`,
        ),
    );
  });
  return [HEADER, ...rows].join("\n");
}
