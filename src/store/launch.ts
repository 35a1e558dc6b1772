import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from "@reduxjs/toolkit";
import { openDatabase } from "../db/database";
import type { Services } from "../services/types";
import { createQueue } from "../utils/queue";
import { appBackgrounded, appForegrounded, appLaunched } from "./lifecycle";
import { LISTENERS } from "./listeners";
import { reads } from "./reads";
import { reloadFromDatabase } from "./reload";
import { rootReducer } from "./rootReducer";
import { setupChanged } from "./setup/slice";
import type { AppDispatch, AppThunk, RootState, StoreContext } from "./types";
import { closeExpiredWorkout } from "./workout/lifeThunks";

export type AppStore = Omit<Store<RootState>, "dispatch"> & {
  dispatch: AppDispatch;
};

function createStore(context: StoreContext): AppStore {
  const effects = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreContext
  >({ extra: context });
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

/** If the write fails the workout stays open, whole, and the next check tries again. */
function applyTwelveHourRule(): AppThunk {
  return (dispatch) => dispatch(closeExpiredWorkout()).catch(() => undefined);
}

/** Opens the database and returns a store that holds what the first screen needs. */
export async function launchStore(services: Services): Promise<AppStore> {
  const db = await openDatabase(await services.connectSql());
  const store = createStore({ db, services, inTurn: createQueue() });
  const { dispatch } = store;

  dispatch(setupChanged({ deviceLanguage: services.device.language }));
  await dispatch(reloadFromDatabase());
  await dispatch(applyTwelveHourRule());
  dispatch(appLaunched(services.now()));

  const inOrder = createQueue();
  services.device.onForegroundChange((active) => {
    void inOrder(async () => {
      if (active) await dispatch(applyTwelveHourRule());
      dispatch(active ? appForegrounded(services.now()) : appBackgrounded());
    });
  });
  return store;
}
