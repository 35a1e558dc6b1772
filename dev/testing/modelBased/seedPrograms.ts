import { BUILT_IN_WORKOUTS } from "../../../src/catalog/workouts";
import { saveRotation, startProgram } from "../../../src/store/programs/thunks";
import { saveWorkout } from "../../../src/store/workout/lifecycleThunks";
import type { TestApp } from "../testApp";
import { applyLogSet, applySave, applyStart, type Model } from "./model";
import { applyStartProgram, ROTATION_ID } from "./programModel";

export function seedRotation(app: TestApp): Promise<void> {
  return app.dispatch(
    saveRotation({
      id: ROTATION_ID,
      name: "Rotation",
      daysPerWeek: 2,
      templateIds: BUILT_IN_WORKOUTS.slice(0, 2).map(({ id }) => id),
    }),
  );
}

/** Makes `dueDay` due, since no sequence is long enough to reach the last days from day 1. */
export async function seedChallenge(
  app: TestApp,
  model: Model,
  dueDay: number,
): Promise<void> {
  await app.dispatch(startProgram("challenge"));
  applyStartProgram(model, "challenge");
  const day = dueDay - 1;
  if (day === 0) return;

  await app.startWorkout({ kind: "program", programId: "challenge", day });
  await app.logSet({ reps: 10, weightKg: 10 });
  applyStart(model, { enrollmentIndex: 0, day, completesDay: true });
  for (const {
    exerciseId,
    reps,
    seconds,
    kind,
    weightKg,
    source,
  } of app.getActiveWorkout().sets)
    applyLogSet(model, { exerciseId, reps, seconds, kind, weightKg, source });
  await app.dispatch(saveWorkout());
  applySave(model, false);
  await app.services.sql.run(
    "INSERT INTO done_days SELECT enrollmentId, programDay, id FROM workouts",
  );
  await app.relaunch();
}
