import type { Language } from "../catalog/types";
import type { Services } from "../services/types";
import { launchStore, type AppStore } from "../store/launch";
import { subscribeToLatestWorkouts } from "../store/history/reads";
import { subscribeToRecentTraining } from "../store/home/reads";
import type { OnProgress } from "../utils/progress";

export type LaunchResult =
  | { status: "ready"; store: AppStore }
  | { status: "failed"; error: unknown; language: Language };

export interface Upgrade {
  status: "upgrading";
  /** From 0 to 1. */
  progress: number;
  language: Language;
}

/** A shorter upgrade stays behind the splash screen, so that no screen flashes. */
export const UPGRADE_NOTICE_DELAY_MS = 500;

const launchesByServices = new WeakMap<Services, Promise<LaunchResult>>();

/** While the profile cannot be read, its language comes from the mirror outside the database. */
async function readMirroredLanguage(services: Services): Promise<Language> {
  const flags = await services.flags
    .read()
    .catch((error) => services.logger.logError("flags.read", error));
  return flags?.language ?? services.device.language;
}

function createUpgradeReporter(
  services: Services,
  onUpgrade: (upgrade: Upgrade) => void,
): OnProgress {
  const startedAt = services.now();
  let language: Language | undefined;
  return async (progress) => {
    if (services.now() - startedAt < UPGRADE_NOTICE_DELAY_MS) return;
    language ??= await readMirroredLanguage(services);
    onUpgrade({ status: "upgrading", progress, language });
  };
}

async function attemptLaunch(
  services: Services,
  onUpgradeProgress: OnProgress,
): Promise<LaunchResult> {
  try {
    const store = await launchStore(services, onUpgradeProgress);
    // Home's tiles would otherwise move, possibly under a finger, when this data arrives.
    await Promise.all([
      store.dispatch(subscribeToLatestWorkouts()),
      store.dispatch(subscribeToRecentTraining()),
    ]);
    return { status: "ready", store };
  } catch (error) {
    services.logger.logError("launch", error);
    const language = await readMirroredLanguage(services);
    return { status: "failed", error, language };
  }
}

/**
 * Opens the database and the store once. When Android recreates the Activity, the app
 * mounts again in the same runtime, and a second store would write from stale state.
 */
export function launchApp(
  services: Services,
  onUpgrade: (upgrade: Upgrade) => void = () => undefined,
): Promise<LaunchResult> {
  const previousLaunch = launchesByServices.get(services);
  if (previousLaunch) {
    // expo-speech and expo-keep-awake do not recover from the Activity's destruction.
    void services.device.reloadApp();
    return previousLaunch;
  }
  const launch = attemptLaunch(
    services,
    createUpgradeReporter(services, onUpgrade),
  );
  launchesByServices.set(services, launch);
  return launch;
}
