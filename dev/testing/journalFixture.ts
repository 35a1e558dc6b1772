import { readWorkoutReport, type WorkoutReport } from "../../src/db/reports";
import { launchStore, type AppStore } from "../../src/store/launch";
import {
  completeOnboarding,
  type ProfileAnswers,
} from "../../src/store/setup/thunks";
import { saveWorkout, startWorkout } from "../../src/store/workout/lifeThunks";
import { EMPTY_OUTLINE, type Outline } from "../../src/store/workout/outline";
import {
  selectLiveWorkout,
  selectSetToDo,
} from "../../src/store/workout/selectors";
import { completeSet, enterValues } from "../../src/store/workout/setThunks";
import { DAY, MINUTE } from "../../src/training/dates";
import { trainerItem } from "../../src/training/templates";
import type { Lift } from "../../src/training/types";
import { createTestServices, type TestServices } from "./testServices";

export const DEFAULT_EXERCISE_ID = "floor-press";

export interface TestSet extends Lift {
  exerciseId: string;
}

export function createSet(
  reps: number,
  weightKg: number,
  exerciseId: string = DEFAULT_EXERCISE_ID,
): TestSet {
  return { reps, weightKg, exerciseId };
}

export interface JournalFixture
  extends
    Pick<AppStore, "dispatch" | "getState">,
    Pick<TestServices, "sql" | "clock"> {
  services: TestServices;
  /** Starts a workout, logs `sets` one minute apart (snapped to the dial), and returns its id. */
  logLiveWorkout(sets: TestSet[], outline?: Partial<Outline>): Promise<string>;
  /** Also saves the workout, and advances the clock by one day. */
  logSavedWorkout(sets: TestSet[], outline?: Partial<Outline>): Promise<string>;
  readReport(workoutId: string): Promise<WorkoutReport>;
}

function requireValue<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`Expected ${name}, received null.`);
  return value;
}

/** An onboarded store on an empty in-memory database. Units default to kg. */
export async function createJournalFixture(
  profile: ProfileAnswers = {},
): Promise<JournalFixture> {
  const services = createTestServices();
  const { sql, clock } = services;
  const { dispatch, getState } = await launchStore(services);
  await dispatch(completeOnboarding({ units: "kg", ...profile }));

  async function logLiveWorkout(
    sets: TestSet[],
    outline?: Partial<Outline>,
  ): Promise<string> {
    const items = sets.map(({ exerciseId }) => trainerItem(exerciseId, 1));
    await dispatch(startWorkout({ ...EMPTY_OUTLINE, items, ...outline }));
    for (const { reps, weightKg } of sets) {
      clock.advance(MINUTE);
      const { slot } = requireValue(selectSetToDo(getState()), "a current set");
      await dispatch(enterValues({ reps, weightKg }));
      await dispatch(completeSet(slot));
    }
    return requireValue(selectLiveWorkout(getState()), "a live workout").workout
      .id;
  }

  return {
    services,
    sql,
    clock,
    dispatch,
    getState,
    logLiveWorkout,
    async logSavedWorkout(sets, outline) {
      const workoutId = await logLiveWorkout(sets, outline);
      await dispatch(saveWorkout());
      clock.advance(DAY);
      return workoutId;
    },
    readReport: async (workoutId) =>
      requireValue(
        await readWorkoutReport(sql, workoutId),
        `a report of workout ${workoutId}`,
      ),
  };
}
