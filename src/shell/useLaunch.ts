import { useEffect, useState } from "react";
import type { Language } from "../catalog/types";
import type { Services } from "../services/types";
import { launchStore, type AppStore } from "../store/launch";
import { subscribeToLatestWorkouts } from "../store/progress/reads";

type Launch =
  | { status: "opening" }
  | { status: "ready"; store: AppStore }
  | { status: "failed"; error: unknown; language: Language };

async function attemptLaunch(services: Services): Promise<Launch> {
  try {
    const store = await launchStore(services);
    // Home's tiles would otherwise move, possibly under a finger, when this data arrives.
    await store.dispatch(subscribeToLatestWorkouts());
    return { status: "ready", store };
  } catch (error) {
    // The profile is out of reach, but its language is mirrored outside the database.
    const flags = await services.flags.read().catch(() => null);
    return {
      status: "failed",
      error,
      language: flags?.language ?? services.device.language,
    };
  }
}

/** Opens the database and the store, once. */
export function useLaunch(services: Services): Launch {
  const [launch, setLaunch] = useState<Launch>({ status: "opening" });
  const isOpening = launch.status === "opening";
  useEffect(() => {
    if (isOpening) void attemptLaunch(services).then(setLaunch);
  }, [isOpening, services]);
  return launch;
}
