import { enterValues } from "../../../src/store/workout/draftThunks";
import { skipRest } from "../../../src/store/workout/restThunks";
import { undoSet } from "../../../src/store/workout/setThunks";
import { SECOND } from "../../../src/training/dates";
import type { Range } from "../../../src/training/limits";
import { getAmount } from "../../../src/training/measures";
import type { Lift, SetKind, TemplateItem } from "../../../src/training/types";
import {
  needsRestBetween,
  orderSets,
} from "../../../src/training/workout/setOrder";
import { seeded } from "../../sampleHistory/generate";
import { pickRandom } from "../modelBased/commands/randomValues";
import { describeSet, startPairedWorkout, type SensorApp } from "../sensorApp";
import { createItem, flushListeners } from "../storeHelpers";
import type { LifterProfile } from "./lifters";

interface Simulation {
  app: SensorApp;
  lifter: LifterProfile;
  random: () => number;
}

interface LiftedSet extends Lift {
  exerciseId: string;
  kind: SetKind;
}

const EXERCISE_CHOICES = [
  ["floor-press", "one-arm-row"],
  ["floor-fly", "squat"],
  ["step-up", "one-arm-curl", "seated-curl"],
];
const ONE_SIDED_IDS = ["one-arm-row", "step-up", "one-arm-curl"];
const WEIGHTS_KG = [10, 12.5, 15];
const DROP_WEIGHT_KG = 5;
const TRIAL_WEIGHT_KG = 25;

function sample({ random }: Simulation, { min, max }: Range): number {
  return min + random() * (max - min);
}

/** Step-ups are planned unloaded, although the lifter loads every exercise. */
function createItems(random: () => number): TemplateItem[] {
  const hasSuperset = random() < 0.4;
  return EXERCISE_CHOICES.map((exerciseIds, index) => {
    const id = pickRandom(exerciseIds, random);
    return {
      ...createItem(
        id,
        pickRandom([2, 3, 4], random),
        id === "step-up" ? 0 : 10,
      ),
      supersetId: hasSuperset && index < 2 ? 1 : null,
    };
  });
}

/** Spends `pauseSec` between two sets, and leaves the dial at `weightKg`. */
async function simulatePause(
  { app, random }: Simulation,
  pauseSec: number,
  weightKg: number,
): Promise<void> {
  const elapsedSec = random() * pauseSec;
  await app.waitSeconds(elapsedSec);
  if (random() < 0.05) await app.relaunch();
  if (random() < 0.05) {
    app.setPlayerFocus(false);
    await app.setDial(TRIAL_WEIGHT_KG);
    await app.performReps(4);
    await app.setDial(weightKg);
    app.setPlayerFocus(true);
  }
  if (random() < 0.1) {
    await app.setDial(TRIAL_WEIGHT_KG);
    await app.performReps(pickRandom([1, 2], random));
  }
  if (random() < 0.05) await app.dropConnection();
  await app.setDial(weightKg);
  await app.restoreConnection();
  await app.waitSeconds(pauseSec - elapsedSec);
  if (app.isResting() && random() < 0.3) await app.dispatch(skipRest());
}

/** Lifts `set`, and returns whether the lifter saw the dumbbell fail to count a rep. */
async function simulateReps(
  simulation: Simulation,
  set: LiftedSet,
): Promise<boolean> {
  const { app, lifter, random } = simulation;
  const repSec = sample(simulation, { min: 1.5, max: 4 });

  async function lift(repCount: number): Promise<void> {
    for (let index = 0; index < repCount; index++)
      await app.liftReps(
        1,
        repSec * sample(simulation, { min: 0.85, max: 1.2 }),
      );
  }

  if (random() < lifter.falseRepRate) await app.performReps(1);
  await lift(3);
  if (random() < 0.15)
    await app.waitSeconds(sample(simulation, lifter.breathSec));
  if (random() < 0.04) await app.relaunch(10 * SECOND);
  if (random() < 0.06) await app.dropConnection();
  const missesRep = random() < 0.06;
  await (missesRep ? app.waitSeconds(repSec) : lift(1));
  await lift(1);
  await app.restoreConnection();
  await lift(set.reps - 5);

  if (ONE_SIDED_IDS.includes(set.exerciseId)) {
    await app.waitSeconds(sample(simulation, { min: 2, max: 14 }));
    await lift(set.reps);
  }
  return missesRep;
}

/** Lifts `set`. The lifter checks the fields only after a warning or a missed rep. */
async function simulateSet(
  simulation: Simulation,
  set: LiftedSet,
  isLastSet: boolean,
): Promise<void> {
  const { app, lifter, random } = simulation;
  const hasMissedRep = await simulateReps(simulation, set);
  // After wrongly split sets, the plan ends before the lifter does.
  if (!app.getEntry()) return;
  const corrects =
    hasMissedRep ||
    ["mayMissReps", "manualSet"].includes(app.getSensorStatus());
  if (corrects) await app.dispatch(enterValues({ reps: set.reps }));

  const isShort = set.reps < getAmount(app.getCurrentSet().target);
  const tapRate = isShort ? lifter.shortSetTapRate : 0.5;
  if (corrects || isLastSet || random() < tapRate) await app.completeSet();
}

/** Things that a lifter may do only while the screen shows the coming set. */
async function simulateEntry(
  { app, random }: Simulation,
  { reps }: LiftedSet,
): Promise<void> {
  const choice = random();
  if (choice < 0.06) {
    await app.dropConnection();
    await app.dispatch(enterValues({ reps }));
    await app.restoreConnection();
  } else if (choice < 0.12) {
    await app.dispatch(enterValues({ reps }));
  } else if (choice < 0.18 && !app.getCurrentSet().isLastOfWorkout) {
    await app.logSet({ reps: 5 });
    const mistakenSet = app.getActiveWorkout().sets.at(-1);
    if (mistakenSet) await app.dispatch(undoSet(mistakenSet.id));
  }
  await flushListeners();
}

/** Runs one random workout through the store, and describes the sets that were lifted and logged. */
export async function simulateWorkout(
  lifter: LifterProfile,
  seed: number,
): Promise<{ lifted: string[]; logged: string[] }> {
  const random = seeded(seed);
  const items = createItems(random);
  const app = await startPairedWorkout(items);
  const simulation = { app, lifter, random };
  const lifted: LiftedSet[] = [];

  const entries = orderSets(items);
  for (const [index, entry] of entries.entries()) {
    const { exerciseId, supersetId } = entry.item;
    const usualKg = lifted.find(
      (set) => set.exerciseId === exerciseId,
    )?.weightKg;
    const set: LiftedSet = {
      exerciseId,
      kind: "working",
      reps: pickRandom([7, 9, 10, 10, 10, 12], random),
      weightKg:
        usualKg && random() < 0.75 ? usualKg : pickRandom(WEIGHTS_KG, random),
    };
    const previous = entries[index - 1];
    const rests = !previous || needsRestBetween(previous, entry);
    const pauseSec = sample(
      simulation,
      rests ? lifter.restSec : lifter.transitionSec,
    );
    await simulatePause(simulation, pauseSec, set.weightKg);
    const showsSet = app.getEntry() !== null && !app.isResting();
    if (showsSet && app.describeSets().length === lifted.length)
      await simulateEntry(simulation, set);

    const isLastEntry = entry === entries.at(-1);
    const hasDropSet = supersetId === null && random() < 0.12;
    await simulateSet(simulation, set, isLastEntry && !hasDropSet);
    lifted.push(set);
    if (!hasDropSet) continue;

    const dropSet: LiftedSet = {
      exerciseId,
      kind: "drop",
      reps: 6,
      weightKg: DROP_WEIGHT_KG,
    };
    await app.setDial(DROP_WEIGHT_KG);
    await app.waitSeconds(sample(simulation, lifter.dropDelaySec));
    await simulateSet(simulation, dropSet, isLastEntry);
    lifted.push(dropSet);
  }

  const logged = app.describeSets();
  await app.services.sql.close();
  return { lifted: lifted.map(describeSet), logged };
}
