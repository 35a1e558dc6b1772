import {
  selectPlayerSensorStatus,
  type PlayerSensorStatus,
} from "../../src/store/sensor/playerStatus";
import { pairDumbbell } from "../../src/store/sensor/thunks";
import {
  selectEntry,
  selectRestDeadline,
} from "../../src/store/workout/selectors";
import { completeSet } from "../../src/store/workout/setThunks";
import type { SetValues } from "../../src/training/types";
import { OUR_DUMBBELL } from "../standIns/dumbbellWorld";
import { createItem, flushListeners } from "./storeHelpers";
import { launchTestApp, type TestApp } from "./testApp";

/** Each sensor input resolves after the store has applied it. */
export interface SensorApp extends TestApp {
  setDial(weightKg: number): Promise<void>;
  performReps(repCount: number): Promise<void>;
  dropConnection(): Promise<void>;
  restoreConnection(): Promise<void>;
  /** Emits one rep event per counter value, each dated `ageMs` ago. */
  emitRepEvents(
    counterValues: (number | undefined)[],
    ageMs?: number,
  ): Promise<void>;
  emitWeightEvent(weightKg: number, ageMs?: number): Promise<void>;
  completeSet(): Promise<void>;

  getEntry(): SetValues | null;
  getSensorStatus(): PlayerSensorStatus;
  isResting(): boolean;
  readStoredSets(): Promise<SetValues[]>;
}

/** Launches the app on the connected model, paired with the dial at 10 kg. */
export async function launchPairedApp(): Promise<SensorApp> {
  const app = await launchTestApp({ dumbbellModel: "connected" });
  const { dumbbell, now } = app.services;
  await app.dispatch(pairDumbbell(OUR_DUMBBELL));
  await flushListeners();

  return {
    ...app,
    setDial(weightKg) {
      dumbbell.dial(weightKg);
      return flushListeners();
    },
    performReps(repCount) {
      for (let index = 0; index < repCount; index++) dumbbell.rep();
      return flushListeners();
    },
    dropConnection() {
      dumbbell.stop();
      return flushListeners();
    },
    restoreConnection() {
      dumbbell.start();
      return flushListeners();
    },
    emitRepEvents(counterValues, ageMs = 0) {
      for (const repCount of counterValues)
        dumbbell.emit({ type: "rep", repCount, ts: now() - ageMs });
      return flushListeners();
    },
    emitWeightEvent(weightKg, ageMs = 0) {
      dumbbell.emit({ type: "weight", weightKg, ts: now() - ageMs });
      return flushListeners();
    },
    async completeSet() {
      await app.dispatch(completeSet(app.getSetToDo().slot));
      await flushListeners();
    },

    getEntry: () => app.select(selectEntry),
    getSensorStatus: () => app.select(selectPlayerSensorStatus),
    isResting: () => app.select(selectRestDeadline) !== null,
    readStoredSets: () =>
      app.queryRows(
        "SELECT reps, weightKg, source FROM sets ORDER BY sequence",
      ),
  };
}

/** The default plan is floor press, then floor fly, each 3 × 10 at 10 kg. */
export async function startPairedWorkout(
  items = [createItem("floor-press"), createItem("floor-fly")],
): Promise<SensorApp> {
  const app = await launchPairedApp();
  await app.startWorkout(items);
  return app;
}
