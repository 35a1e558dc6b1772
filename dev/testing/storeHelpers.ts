import type { Services } from "../../src/services/types";
import { launchStore, type AppStore } from "../../src/store/launch";
import {
  completeOnboarding,
  type ProfileAnswers,
} from "../../src/store/profile/thunks";
import { reads } from "../../src/store/reads";
import { startWorkout } from "../../src/store/workout/lifecycleThunks";
import { EMPTY_WORKOUT_DRAFT } from "../../src/store/templates/workoutDraft";
import { selectCurrentSet } from "../../src/store/workout/selectors";
import { completeSet } from "../../src/store/workout/setThunks";
import { enterValues } from "../../src/store/workout/draftThunks";
import { createTemplateItem } from "../../src/training/templates/templates";
import type { TemplateItem } from "../../src/training/types";
import type { EnteredValues } from "../../src/training/workout/draft/types";

/** Waits one event loop iteration. With test services, store listeners await only microtasks. */
export function flushListeners(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Weak, so that a test with thousands of launches does not retain them. A pending timer retains its store. */
const launchedStores: WeakRef<AppStore>[] = [];

/** RTK Query keeps an unused result behind a 60-second timer, which would keep Jest from exiting. */
function clearCacheTimers(): void {
  for (const store of launchedStores.splice(0))
    store.deref()?.dispatch(reads.util.resetApiState());
}

// Scripts use these helpers too, outside Jest.
(globalThis as { afterEach?: (hook: () => void) => void }).afterEach?.(
  clearCacheTimers,
);

/** Launches a store whose timers are cleared when the test ends. */
export async function launchTestStore(services: Services): Promise<AppStore> {
  const store = await launchStore(services);
  launchedStores.push(new WeakRef(store));
  return store;
}

export async function launchOnboardedStore(
  services: Services,
  answers: ProfileAnswers = {},
): Promise<AppStore> {
  const store = await launchTestStore(services);
  await store.dispatch(completeOnboarding({ units: "kg", ...answers }));
  await flushListeners();
  return store;
}

export function createItem(
  exerciseId: string,
  setCount = 3,
  weightKg = 10,
): TemplateItem {
  return createTemplateItem(exerciseId, setCount, 10, weightKg);
}

/** Starts a workout of two sets each of bench press and floor press, at 10 × 10 kg. */
export async function startShortWorkout(store: AppStore): Promise<void> {
  const items = [createItem("bench-press", 2), createItem("floor-press", 2)];
  await store.dispatch(startWorkout({ ...EMPTY_WORKOUT_DRAFT, items }));
  await flushListeners();
}

export async function logSet(
  store: AppStore,
  values?: EnteredValues,
): Promise<void> {
  const set = selectCurrentSet(store.getState());
  if (!set)
    throw new Error("logSet requires an active workout with a remaining set.");
  if (values) await store.dispatch(enterValues(values));
  await store.dispatch(completeSet(set.id));
  await flushListeners();
}
