import type * as ExpoHaptics from "expo-haptics";
import type { Logger } from "../logger/types";
import type { Haptics } from "./types";

export function createHaptics(
  library: typeof ExpoHaptics,
  logger: Logger,
): Haptics {
  /** A phone that cannot vibrate is no reason to interrupt a workout. */
  function attempt(feedback: Promise<void>): void {
    feedback.catch((error) => logger.logError("haptics", error));
  }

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
