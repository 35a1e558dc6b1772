import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { pairDumbbell } from "../../../src/store/sensor/thunks";
import type { ProfileAnswers } from "../../../src/store/profile/thunks";
import { selectActiveWorkout } from "../../../src/store/workout/selectors";
import { seeded } from "../../sampleHistory/generate";
import { OUR_DUMBBELL } from "../../standIns/dumbbellWorld";
import { InjectedFaultError, type SqlFault } from "../faultySql";
import { flushListeners } from "../storeHelpers";
import { launchTestApp, type TestApp } from "../testApp";
import { saveTestExercises } from "../testExercises";
import { APP_COMMANDS } from "./commands/appCommands";
import { EDIT_COMMANDS } from "./commands/editCommands";
import { PLAN_COMMANDS } from "./commands/planCommands";
import { REGROUP_COMMANDS } from "./commands/regroupCommands";
import { SENSOR_COMMANDS } from "./commands/sensorCommands";
import type { Command, CommandContext, VerifiedState } from "./commands/types";
import { WORKOUT_COMMANDS } from "./commands/workoutCommands";
import {
  assertChangedDraftsAreStored,
  assertStoreMatchesDatabase,
} from "./invariants";
import {
  applyExpiry,
  createModel,
  findActiveWorkout,
  type Model,
} from "./model";
import { assertRecordsMatchModel } from "./records";
import { seedChallenge, seedRotation } from "./seedPrograms";
import { snapshotModel, snapshotTables } from "./snapshots";
import { readTables } from "./tables";
import { readUnloggedSet } from "./unloggedSet";

const COMMANDS = {
  ...WORKOUT_COMMANDS,
  ...PLAN_COMMANDS,
  ...EDIT_COMMANDS,
  ...REGROUP_COMMANDS,
  ...SENSOR_COMMANDS,
  ...APP_COMMANDS,
};
export type CommandName = keyof typeof COMMANDS;

export interface SequenceStep {
  /** Applied before the commands. It may be negative. */
  clockDeltaMs: number;
  /** Dispatched concurrently. The same name twice is a double tap. */
  commandNames: CommandName[];
  /** Seeds each command's arguments. */
  seed: number;
  fault: SqlFault | null;
}

export interface Sequence {
  profile: ProfileAnswers;
  /** Null starts without an enrollment. */
  initialChallengeDay: number | null;
  steps: SequenceStep[];
}

interface CommandResult {
  command: Command;
  outcome: "committed" | "rejected" | "unknown";
}

/** Returns the model after each ordering of `results`, with and without each unknown outcome. */
function listCandidateModels(
  model: Model,
  results: readonly CommandResult[],
): Model[] {
  if (results.length === 0) return [model];
  return results.flatMap((first) => {
    const updated: Model = JSON.parse(JSON.stringify(model));
    first.command.updateModel?.(updated);
    const modelsByOutcome = {
      committed: [updated],
      rejected: [model],
      unknown: [updated, model],
    };
    const remaining = results.filter((result) => result !== first);
    return modelsByOutcome[first.outcome].flatMap((next) =>
      listCandidateModels(next, remaining),
    );
  });
}

/** Asserts that the database equals one of `candidates`, and returns that state. */
async function verifyState(
  app: TestApp,
  candidates: Model[],
): Promise<VerifiedState> {
  const tables = await readTables(app);
  const actual = snapshotTables(tables);
  // Without a match, the first candidate provides the diff for the failure message.
  const model =
    candidates.find((candidate) =>
      isDeepStrictEqual(actual, snapshotModel(candidate)),
    ) ?? candidates[0];
  assert(model, "verifyState requires non-empty candidates.");
  assert.deepEqual(actual, snapshotModel(model));
  assertRecordsMatchModel(tables.records, model);
  if (!app.isKilled()) await assertStoreMatchesDatabase(app);
  return { app, model, tables };
}

function createCommand(
  name: CommandName,
  context: CommandContext,
): Command | undefined {
  const needsWorkout =
    (name in WORKOUT_COMMANDS || name in PLAN_COMMANDS) &&
    !findActiveWorkout(context.model);
  return COMMANDS[needsWorkout ? "startWorkout" : name](context);
}

async function executeCommand(
  app: TestApp,
  command: Command,
  fault: SqlFault | null,
): Promise<CommandResult> {
  try {
    await app.dispatch(command.thunk);
    const mayHaveFailed = fault !== null && command.swallowsErrors;
    return { command, outcome: mayHaveFailed ? "unknown" : "committed" };
  } catch (error) {
    if (!(error instanceof InjectedFaultError)) throw error;
    return { command, outcome: app.isKilled() ? "unknown" : "rejected" };
  }
}

async function runStep(
  { app, model: previousModel, tables }: VerifiedState,
  { clockDeltaMs, commandNames, seed, fault }: SequenceStep,
): Promise<VerifiedState> {
  app.services.clock.advance(clockDeltaMs);
  const plannedSets = app.select(selectActiveWorkout)?.plan.sets ?? [];
  const model = {
    ...previousModel,
    now: previousModel.now + clockDeltaMs,
    isDisplayedSetConsumed: false,
    plannedWorkingSetCount: plannedSets.filter(({ kind }) => kind === "working")
      .length,
  };
  const commands = commandNames.flatMap(
    (name) =>
      createCommand(name, { app, model, tables, random: seeded(seed) }) ?? [],
  );

  const previousDrafts = app.select((state) => state.workout.drafts);
  app.injectFault(fault);
  const results = await Promise.all(
    commands.map((command) => executeCommand(app, command, fault)),
  );
  await flushListeners();
  app.injectFault(null);
  const state = await verifyState(app, listCandidateModels(model, results));
  if (!fault) await assertChangedDraftsAreStored(app, previousDrafts);
  if (fault?.kind !== "kill") return state;

  // Prevents an implicit weight event at launch. `reconnectSensor` models that event.
  app.services.dumbbell.stop();
  applyExpiry(state.model, await readUnloggedSet(app));
  await app.relaunch();
  return verifyState(app, [state.model]);
}

/** Returns the final model. Throws at the first step where the app differs from the model. */
export async function runSequence({
  profile,
  initialChallengeDay,
  steps,
}: Sequence): Promise<Model> {
  const app = await launchTestApp(profile);
  await saveTestExercises(app);
  const model = createModel(app.services.now());
  await seedRotation(app);
  if (initialChallengeDay !== null)
    await seedChallenge(app, model, initialChallengeDay);
  if (profile.dumbbellModel === "connected")
    await app.dispatch(pairDumbbell(OUR_DUMBBELL));

  let state = await verifyState(app, [model]);
  for (const step of steps) state = await runStep(state, step);
  await app.services.sql.close();
  return state.model;
}
