import type { Language, Units } from "../../catalog/types";
import type { WeekStart } from "../../training/dates";

export interface Device {
  /** The first of the user's languages that the app speaks, or else English. */
  readonly language: Language;
  readonly units: Units;
  readonly weekStart: WeekStart;
  /** Whether the time zone, `language` or `weekStart` has changed since the runtime started. */
  hasLocaleChanged(): boolean;
  /** Restarts the JavaScript runtime and the native modules. */
  reloadApp(): Promise<void>;
  isInForeground(): boolean;
  /** Returns a function that stops listening. */
  onForegroundChange(listener: (active: boolean) => void): () => void;
  /**
   * Reports true while iOS covers the running app, as with a call or Control Center,
   * and false once the app is active again. Returns a function that stops listening.
   */
  onInterruptionChange(listener: (isInterrupted: boolean) => void): () => void;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Speaks `message` through VoiceOver or TalkBack, if one is running. */
  announce(message: string): void;
  /** Removes share images, exports, copies of picked files and cached streams. */
  clearCache(): Promise<void>;
}
