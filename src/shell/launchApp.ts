import type { Language } from "../catalog/types";
import type { Services } from "../services/types";
import { launchStore, type AppStore } from "../store/launch";
import { subscribeToLatestWorkouts } from "../store/history/reads";
import { subscribeToRecentTraining } from "../store/home/reads";

export type LaunchResult =
  | { status: "ready"; store: AppStore }
  | { status: "failed"; error: unknown; language: Language };

const launchesByServices = new WeakMap<Services, Promise<LaunchResult>>();

async function attemptLaunch(services: Services): Promise<LaunchResult> {
  try {
    const store = await launchStore(services);
    // Home's tiles would otherwise move, possibly under a finger, when this data arrives.
    await Promise.all([
      store.dispatch(subscribeToLatestWorkouts()),
      store.dispatch(subscribeToRecentTraining()),
    ]);
    return { status: "ready", store };
  } catch (error) {
    services.logger.logError("launch", error);
    // The profile cannot be read, but its language is mirrored outside the database.
    const flags = await services.flags
      .read()
      .catch((error) => services.logger.logError("flags.read", error));
    return {
      status: "failed",
      error,
      language: flags?.language ?? services.device.language,
    };
  }
}

/**
 * Opens the database and the store once. When Android recreates the Activity, the app
 * mounts again in the same runtime, and a second store would write from stale state.
 */
export function launchApp(services: Services): Promise<LaunchResult> {
  const previousLaunch = launchesByServices.get(services);
  if (previousLaunch) {
    // expo-speech and expo-keep-awake do not recover from the Activity's destruction.
    void services.device.reloadApp();
    return previousLaunch;
  }
  const launch = attemptLaunch(services);
  launchesByServices.set(services, launch);
  return launch;
}
