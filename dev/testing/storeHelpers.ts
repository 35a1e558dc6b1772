import type { Services } from "../../src/services/types";
import { launchStore, type AppStore } from "../../src/store/launch";
import {
  completeOnboarding,
  type ProfileAnswers,
} from "../../src/store/setup/thunks";
import { startWorkout } from "../../src/store/workout/lifeThunks";
import { EMPTY_OUTLINE } from "../../src/store/workout/outline";
import { selectSetToDo } from "../../src/store/workout/selectors";
import { completeSet } from "../../src/store/workout/setThunks";
import { valueEntered } from "../../src/store/workout/slice";
import { trainerItem } from "../../src/training/templates";
import type { Lift, TemplateItem } from "../../src/training/types";

/** Waits one event loop iteration. With test services, store listeners await only microtasks. */
export function flushListeners(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function launchOnboardedStore(
  services: Services,
  answers: ProfileAnswers = {},
): Promise<AppStore> {
  const store = await launchStore(services);
  await store.dispatch(completeOnboarding({ units: "kg", ...answers }));
  await flushListeners();
  return store;
}

export function createItem(
  exerciseId: string,
  targetSets = 3,
  weightKg = 10,
): TemplateItem {
  return { ...trainerItem(exerciseId, targetSets), weightKg };
}

/** Starts a workout of two sets each of bench press and floor press, at 10 × 10 kg. */
export async function startShortWorkout(store: AppStore): Promise<void> {
  const items = [createItem("bench-press", 2), createItem("floor-press", 2)];
  await store.dispatch(startWorkout({ ...EMPTY_OUTLINE, items }));
  await flushListeners();
}

export async function logSet(
  store: AppStore,
  lift: Partial<Lift> = {},
): Promise<void> {
  const set = selectSetToDo(store.getState());
  if (!set)
    throw new Error("logSet requires a live workout with a remaining set.");
  store.dispatch(valueEntered(lift));
  await store.dispatch(completeSet(set.slot));
  await flushListeners();
}
