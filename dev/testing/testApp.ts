import assert from "node:assert/strict";
import type { Services } from "../../src/services/types";
import type { AppStore } from "../../src/store/launch";
import type { ProfileAnswers } from "../../src/store/profile/thunks";
import type { AppThunk, RootState } from "../../src/store/types";
import {
  saveWorkout,
  startWorkout,
} from "../../src/store/workout/lifecycleThunks";
import {
  EMPTY_WORKOUT_DRAFT,
  loadWorkoutDraft,
  type WorkoutDraft,
} from "../../src/store/templates/workoutDraft";
import {
  selectActiveWorkout,
  selectCurrentSet,
  type UpcomingSet,
} from "../../src/store/workout/selectors";
import type {
  ActiveWorkout,
  TemplateItem,
  WorkoutSource,
} from "../../src/training/types";
import type { EnteredValues } from "../../src/training/workout/draft/types";
import { connectFaultySql, type FaultySql } from "./faultySql";
import {
  flushListeners,
  launchOnboardedStore,
  launchTestStore,
  logSet,
} from "./storeHelpers";
import { createTestServices, type TestServices } from "./testServices";

type DraftSource = WorkoutSource | TemplateItem[];

/** An onboarded store on test services, with fault injection and relaunching. */
export interface TestApp extends Pick<FaultySql, "injectFault" | "isKilled"> {
  services: TestServices;
  /** The current launch's store, for plain actions and RTK Query endpoints. */
  getStore(): AppStore;
  dispatch<Result>(thunk: AppThunk<Result>): Promise<Result>;
  select<Value>(selector: (state: RootState) => Value): Value;
  /** Bypasses the query queue and fault injection. */
  queryRows<Row>(query: string): Promise<Row[]>;
  /** Kills the app, advances the clock and launches on the same database. */
  relaunch(elapsedMs?: number): Promise<void>;
  /** Backgrounds the app, advances the clock and foregrounds it. */
  suspendAndResume(elapsedMs: number): Promise<void>;

  getActiveWorkout(): ActiveWorkout;
  getCurrentSet(): UpcomingSet;
  loadWorkoutDraft(source: DraftSource): Promise<WorkoutDraft>;
  startWorkout(source: DraftSource): Promise<void>;
  /** Completes the current set. `values` overrides its prefilled values. */
  logSet(values?: EnteredValues): Promise<void>;
  /** Starts a workout, logs every set, saves it and returns its id. */
  completeWorkout(source: DraftSource, values?: EnteredValues): Promise<string>;
}

/** The default profile is kilograms on `manual_a`. */
export async function launchTestApp(
  answers?: ProfileAnswers,
): Promise<TestApp> {
  const services = createTestServices();
  const { device, dumbbell } = services;
  const unsubscribers: (() => void)[] = [];
  let connection = connectFaultySql(services.sql);

  /** Records each subscription, so that a killed store receives no more events. */
  function trackSubscriptions<Listener>(
    subscribe: (listener: Listener) => () => void,
  ): typeof subscribe {
    return (listener) => {
      const unsubscribe = subscribe(listener);
      unsubscribers.push(unsubscribe);
      return unsubscribe;
    };
  }

  const processServices: Services = {
    ...services,
    connectSql: async () => connection,
    device: {
      ...device,
      onForegroundChange: trackSubscriptions(device.onForegroundChange),
      onInterruptionChange: trackSubscriptions(device.onInterruptionChange),
    },
    dumbbell: {
      ...dumbbell,
      onEvent: trackSubscriptions(dumbbell.onEvent),
      onBatteryChange: trackSubscriptions(dumbbell.onBatteryChange),
      onConnectionChange: trackSubscriptions(dumbbell.onConnectionChange),
    },
  };
  let store = await launchOnboardedStore(processServices, answers);

  const app: TestApp = {
    services,
    getStore: () => store,
    dispatch: (thunk) => store.dispatch(thunk),
    select: (selector) => selector(store.getState()),
    queryRows: (query) => services.sql.all(query),
    injectFault: (fault) => connection.injectFault(fault),
    isKilled: () => connection.isKilled(),
    async relaunch(elapsedMs = 0) {
      await connection.kill();
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      await dumbbell.disconnect();
      services.clock.advance(elapsedMs);
      connection = connectFaultySql(services.sql);
      store = await launchTestStore(processServices);
      await flushListeners();
    },
    async suspendAndResume(elapsedMs) {
      services.setForeground(false);
      await flushListeners();
      services.clock.advance(elapsedMs);
      services.setForeground(true);
      await flushListeners();
    },

    getActiveWorkout() {
      const activeWorkout = app.select(selectActiveWorkout);
      assert(activeWorkout, "Expected a workout in progress.");
      return activeWorkout;
    },
    getCurrentSet() {
      const set = app.select(selectCurrentSet);
      assert(set, "Expected a workout with a remaining set.");
      return set;
    },
    async loadWorkoutDraft(source) {
      if (Array.isArray(source))
        return { ...EMPTY_WORKOUT_DRAFT, items: source };
      const draft = await store.dispatch(loadWorkoutDraft(source));
      assert(draft, `No workout matches source ${JSON.stringify(source)}.`);
      return draft;
    },
    async startWorkout(source) {
      await store.dispatch(startWorkout(await app.loadWorkoutDraft(source)));
      await flushListeners();
    },
    logSet: (values) => logSet(store, values),
    async completeWorkout(source, values) {
      await app.startWorkout(source);
      const { id } = app.getActiveWorkout().workout;
      while (app.select(selectCurrentSet)) await app.logSet(values);
      await store.dispatch(saveWorkout());
      await flushListeners();
      return id;
    },
  };
  return app;
}
