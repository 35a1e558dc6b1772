import type * as ExpoHaptics from "expo-haptics";
import type { Haptics } from "./types";

/** A phone that cannot vibrate is no reason to interrupt a workout. */
function attempt(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function createHaptics(library: typeof ExpoHaptics): Haptics {
  return {
    setCompleted: () =>
      attempt(library.impactAsync(library.ImpactFeedbackStyle.Heavy)),
    record: () =>
      attempt(
        library.notificationAsync(library.NotificationFeedbackType.Success),
      ),
    tick: () => attempt(library.selectionAsync()),
  };
}
