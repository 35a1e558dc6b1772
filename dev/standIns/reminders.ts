import type {
  Reminder,
  ReminderKind,
  Reminders,
} from "../../src/services/reminders/types";
import { createObservable, type Observable } from "./observable";

type ScheduledReminders = Record<ReminderKind, Reminder | null>;

export interface MemoryReminders extends Reminders {
  scheduled: Observable<ScheduledReminders>;
  isAllowed: Observable<boolean>;
  /** The user's answer at the next permission prompt. */
  grantsPermission: Observable<boolean>;
  promptCount: Observable<number>;
}

export function createMemoryReminders(): MemoryReminders {
  const scheduled = createObservable<ScheduledReminders>({
    training: null,
    unsaved: null,
  });
  const isAllowed = createObservable(false);
  const grantsPermission = createObservable(true);
  const promptCount = createObservable(0);
  return {
    scheduled,
    isAllowed,
    grantsPermission,
    promptCount,
    hasPermission: async () => isAllowed.get(),
    async requestPermission() {
      promptCount.set(promptCount.get() + 1);
      isAllowed.set(grantsPermission.get());
      return isAllowed.get();
    },
    schedule: async (kind, reminder) =>
      scheduled.set({ ...scheduled.get(), [kind]: reminder }),
  };
}
