import type { Language } from "../../catalog/types";

export interface PausableVideo {
  pause(): void;
  resume(): void;
}

/** Owns the audio session. Its sounds duck the user's music and give it back. */
export interface AudioSession {
  /** Like `speak`, it waits for a sound that is playing, resolves once over and never rejects. */
  beep(): Promise<void>;
  /** Replaces any earlier speech, so that announcements never queue up. */
  speak(text: string, language: Language): Promise<void>;
  /** Mixes with the music and leaves video running. It is dropped during another sound, since a late count misleads. */
  speakCount(text: string, language: Language): void;
  /** Ends the current speech and drops any that waits. */
  stopSpeaking(): void;
  /** On iOS a new video player ends the ducking, so there this resolves after the queued sounds. */
  waitUntilVideoAllowed(): Promise<void>;
  /**
   * A video stays attached for as long as it should be playing, so that it can
   * be held still around a sound on iOS. Returns a function that detaches it.
   */
  attachVideo(video: PausableVideo): () => void;
}
