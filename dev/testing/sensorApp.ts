import {
  selectPlayerSensorStatus,
  type PlayerSensorStatus,
} from "../../src/store/sensor/playerStatus";
import { playerFocusChanged } from "../../src/store/sensor/slice";
import { pairDumbbell } from "../../src/store/sensor/thunks";
import { checkRest } from "../../src/store/workout/restThunks";
import {
  selectSetValues,
  selectRestDeadline,
} from "../../src/store/workout/selectors";
import { completeSet } from "../../src/store/workout/setThunks";
import { SECOND } from "../../src/training/dates";
import type { LoggedSet, SetValues } from "../../src/training/types";
import { OUR_DUMBBELL } from "../standIns/dumbbellWorld";
import { createItem, flushListeners } from "./storeHelpers";
import { launchTestApp, type TestApp } from "./testApp";

type RepSetValues = Omit<SetValues, "seconds">;

/** Each sensor input resolves after the store has applied it. */
export interface SensorApp extends TestApp {
  setDial(weightKg: number): Promise<void>;
  /** Emits all `repCount` events in one tick. */
  performReps(repCount: number): Promise<void>;
  /** Each rep takes `repSec` on the clock, and is sensed at its end. */
  liftReps(repCount: number, repSec?: number): Promise<void>;
  /** Advances the clock, and ends a rest that has run out. */
  waitSeconds(seconds: number): Promise<void>;
  setPlayerFocus(isFocused: boolean): void;
  dropConnection(): Promise<void>;
  restoreConnection(): Promise<void>;
  /** Emits one rep event per counter value, each dated `ageMs` ago. */
  emitRepEvents(
    counterValues: (number | undefined)[],
    ageMs?: number,
  ): Promise<void>;
  emitWeightEvent(weightKg: number, ageMs?: number): Promise<void>;
  completeSet(): Promise<void>;

  getEntry(): RepSetValues | null;
  getSensorStatus(): PlayerSensorStatus;
  isResting(): boolean;
  readStoredSets(): Promise<RepSetValues[]>;
  /** Describes each logged set, as in "floor-press 10 × 7.5 drop". */
  describeSets(): string[];
}

export function describeSet({
  exerciseId,
  reps,
  weightKg,
  kind,
}: Pick<LoggedSet, "exerciseId" | "reps" | "weightKg" | "kind">): string {
  const suffix = kind === "working" ? "" : ` ${kind}`;
  return `${exerciseId} ${reps} × ${weightKg}${suffix}`;
}

/** Launches the app on the connected model, paired with the dial at 10 kg and the Player focused. */
export async function launchPairedApp(): Promise<SensorApp> {
  const app = await launchTestApp({ dumbbellModel: "connected" });
  const { dumbbell, now } = app.services;
  await app.dispatch(pairDumbbell(OUR_DUMBBELL));
  await flushListeners();

  function setPlayerFocus(isFocused: boolean): void {
    app.getStore().dispatch(playerFocusChanged(isFocused));
  }

  async function waitSeconds(seconds: number): Promise<void> {
    app.services.clock.advance(Math.round(seconds * SECOND));
    await app.dispatch(checkRest());
    await flushListeners();
  }

  setPlayerFocus(true);
  return {
    ...app,
    setPlayerFocus,
    waitSeconds,
    async relaunch(elapsedMs) {
      await app.relaunch(elapsedMs);
      setPlayerFocus(true);
    },
    async liftReps(repCount, repSec = 3) {
      for (let index = 0; index < repCount; index++) {
        await waitSeconds(repSec);
        dumbbell.rep();
        await flushListeners();
      }
    },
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
      await app.dispatch(completeSet(app.getCurrentSet().id));
      await flushListeners();
    },

    getEntry() {
      const values = app.select(selectSetValues);
      if (!values) return null;
      const { reps, weightKg, source } = values;
      return { reps, weightKg, source };
    },
    getSensorStatus: () => app.select(selectPlayerSensorStatus),
    isResting: () => app.select(selectRestDeadline) !== null,
    readStoredSets: () =>
      app.queryRows(
        "SELECT reps, weightKg, source FROM sets ORDER BY sequence",
      ),
    describeSets: () => app.getActiveWorkout().sets.map(describeSet),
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
