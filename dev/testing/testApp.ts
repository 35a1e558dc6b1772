import assert from "node:assert/strict";
import type { Services } from "../../src/services/types";
import { launchStore, type AppStore } from "../../src/store/launch";
import type { ProfileAnswers } from "../../src/store/setup/thunks";
import type { AppThunk, RootState } from "../../src/store/types";
import { saveWorkout, startWorkout } from "../../src/store/workout/lifeThunks";
import {
  EMPTY_OUTLINE,
  loadOutline,
  type Outline,
} from "../../src/store/workout/outline";
import {
  selectLiveWorkout,
  selectSetToDo,
  type SetToDo,
} from "../../src/store/workout/selectors";
import type {
  Lift,
  LiveWorkout,
  TemplateItem,
  WorkoutSource,
} from "../../src/training/types";
import { connectFaultySql, type FaultySql } from "./faultySql";
import { flushListeners, launchOnboardedStore, logSet } from "./storeHelpers";
import { createTestServices, type TestServices } from "./testServices";

type OutlineSource = WorkoutSource | TemplateItem[];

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

  getLiveWorkout(): LiveWorkout;
  getSetToDo(): SetToDo;
  loadOutline(source: OutlineSource): Promise<Outline>;
  startWorkout(source: OutlineSource): Promise<void>;
  /** Completes the current set. `lift` overrides its prefilled values. */
  logSet(lift?: Partial<Lift>): Promise<void>;
  /** Starts a workout, logs every set, saves it and returns its id. */
  completeWorkout(source: OutlineSource, lift?: Partial<Lift>): Promise<string>;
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
      store = await launchStore(processServices);
      await flushListeners();
    },
    async suspendAndResume(elapsedMs) {
      services.setForeground(false);
      await flushListeners();
      services.clock.advance(elapsedMs);
      services.setForeground(true);
      await flushListeners();
    },

    getLiveWorkout() {
      const live = app.select(selectLiveWorkout);
      assert(live, "Expected a workout in progress.");
      return live;
    },
    getSetToDo() {
      const set = app.select(selectSetToDo);
      assert(set, "Expected a workout with a remaining set.");
      return set;
    },
    async loadOutline(source) {
      if (Array.isArray(source)) return { ...EMPTY_OUTLINE, items: source };
      const outline = await store.dispatch(loadOutline(source));
      assert(outline, `No workout matches source ${JSON.stringify(source)}.`);
      return outline;
    },
    async startWorkout(source) {
      await store.dispatch(startWorkout(await app.loadOutline(source)));
      await flushListeners();
    },
    logSet: (lift) => logSet(store, lift),
    async completeWorkout(source, lift) {
      await app.startWorkout(source);
      const { id } = app.getLiveWorkout().workout;
      while (app.select(selectSetToDo)) await app.logSet(lift);
      await store.dispatch(saveWorkout());
      await flushListeners();
      return id;
    },
  };
  return app;
}
