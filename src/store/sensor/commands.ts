import type { UnknownAction } from "@reduxjs/toolkit";
import { updatePlan } from "../../db/workout/plans";
import { createSensedDraft } from "../../training/sensor/sensedDraft";
import type { SensorCommand } from "../../training/sensor/types";
import type { SetValues } from "../../training/types";
import type { SetDrafts } from "../../training/workout/draft/types";
import {
  getCurrentPlannedSet,
  getLatestPlannedSet,
  getNextId,
  type Progress,
} from "../../training/workout/plan";
import {
  withDropSetAdded,
  withSetInserted,
} from "../../training/workout/planEdits";
import { withoutRest } from "../../training/workout/rest";
import { storePlan } from "../workout/planThunks";
import { selectCurrentSet } from "../workout/selectors";
import { draftsChanged, setLogged } from "../workout/slice";
import type { Transaction } from "../workout/transaction";
import { writeSet } from "../workout/writeSet";

/** Marks the current set as started by the sensor, if it continues the exercise just logged. */
function createContinuationDrafts(
  progress: Progress,
  dialKg: number,
): SetDrafts {
  const previous = getLatestPlannedSet(progress);
  const current = getCurrentPlannedSet(progress);
  if (!current || current.itemId !== previous?.itemId) return {};
  const draft = { ...createSensedDraft(dialKg), splitFromId: previous.id };
  return { [current.id]: draft };
}

async function writeSensedSet(
  transaction: Transaction,
  { values, then, lastRepAt }: Extract<SensorCommand, { type: "logSet" }>,
): Promise<UnknownAction[]> {
  const set = selectCurrentSet(transaction.state);
  if (!set) return [];
  const logged = await writeSet(transaction, set, values, then, lastRepAt);
  if (then === "rest") return [setLogged(logged)];
  const drafts = createContinuationDrafts(
    logged.activeWorkout,
    values.weightKg,
  );
  return [setLogged({ ...logged, drafts })];
}

async function writeDropSet(
  transaction: Transaction,
  weightKg: number,
): Promise<UnknownAction[]> {
  const { activeWorkout } = transaction;
  const plan = withoutRest(withDropSetAdded(activeWorkout, weightKg));
  return [
    await storePlan(transaction, plan),
    draftsChanged(
      createContinuationDrafts({ ...activeWorkout, plan }, weightKg),
    ),
  ];
}

async function writeTrial(
  transaction: Transaction,
  values: SetValues,
): Promise<UnknownAction[]> {
  const { sql, activeWorkout, state } = transaction;
  const set = selectCurrentSet(state);
  const planned = getCurrentPlannedSet(activeWorkout);
  if (!set || !planned) return [];
  const id = getNextId(activeWorkout.plan.sets);
  const index = activeWorkout.plan.sets.indexOf(planned);
  // It is planned as it was lifted, so that its few reps do not become the other sets' target.
  const plan = withSetInserted(activeWorkout.plan, index, {
    ...planned,
    id,
    weightKg: values.weightKg,
    target: { metric: "reps", reps: values.reps },
  });
  await updatePlan(sql, activeWorkout.workout.id, activeWorkout.plan, plan);
  const logged = await writeSet(
    { ...transaction, activeWorkout: { ...activeWorkout, plan } },
    { ...set, id },
    values,
    "continue",
  );
  return [setLogged(logged)];
}

/** Carries out a command of the sensor's state machine. */
export async function writeCommand(
  transaction: Transaction,
  command: SensorCommand,
): Promise<UnknownAction[]> {
  const { activeWorkout } = transaction;
  switch (command.type) {
    case "logSet":
      return writeSensedSet(transaction, command);
    case "logTrial":
      return writeTrial(transaction, command.values);
    case "addDropSet":
      return writeDropSet(transaction, command.weightKg);
    case "endRest":
      return [await storePlan(transaction, withoutRest(activeWorkout.plan))];
  }
}
