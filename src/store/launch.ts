import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from "@reduxjs/toolkit";
import { openDatabase } from "../db/database";
import type { Services } from "../services/types";
import type { OnProgress } from "../utils/progress";
import { createQueue } from "../utils/queue";
import {
  appBackgrounded,
  appForegrounded,
  appLaunched,
  interruptionChanged,
} from "./lifecycle";
import { LISTENERS } from "./listeners";
import { reads } from "./reads";
import { reloadFromDatabase } from "./reload";
import { rootReducer } from "./rootReducer";
import { setupChanged } from "./profile/slice";
import type { AppDispatch, RootState, StoreContext } from "./types";
import { finishPendingWipe } from "./wipe";
import { closeExpiredWorkout } from "./workout/lifecycleThunks";

export type AppStore = Omit<Store<RootState>, "dispatch"> & {
  dispatch: AppDispatch;
};

function createStore(context: StoreContext): AppStore {
  const effects = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({
    extra: context,
    onError: (error) => context.services.logger.logError("listener", error),
  });
  for (const register of LISTENERS) register(effects.startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // The two checks walk every cached read on each action, which makes taps lag.
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(effects.middleware)
        .concat(reads.middleware),
    // By default a query result waits for the next animation frame before it renders.
    enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
  });
}

/** Opens the database and returns a store that holds what the first screen needs. */
export async function launchStore(
  services: Services,
  onUpgradeProgress?: OnProgress,
): Promise<AppStore> {
  const db = await openDatabase(await services.connectSql(), {
    onUpgradeProgress,
    onShrinkError: (error) =>
      services.logger.logError("database.shrink", error),
  });
  const store = createStore({ db, services, runExclusive: createQueue() });
  const { dispatch } = store;

  dispatch(setupChanged({ deviceLanguage: services.device.language }));
  await dispatch(finishPendingWipe());
  await dispatch(reloadFromDatabase());
  await dispatch(closeExpiredWorkout());
  dispatch(appLaunched(services.now()));

  const inOrder = createQueue();
  services.device.onForegroundChange((active) => {
    void inOrder(async () => {
      if (active) await dispatch(closeExpiredWorkout());
      dispatch(active ? appForegrounded(services.now()) : appBackgrounded());
    });
  });
  services.device.onInterruptionChange((isInterrupted) =>
    dispatch(interruptionChanged(isInterrupted)),
  );
  return store;
}
