import type {
  AudioMode,
  AudioPlayer,
  AudioSource,
  AudioStatus,
} from "expo-audio";
import type * as ExpoSpeech from "expo-speech";
import type { Language } from "../../catalog/types";
import { delay } from "../../utils/delay";
import { createQueue } from "../../utils/queue";
import type { Logger } from "../logger/types";
import type { AudioSession, PausableVideo } from "./types";

export interface SoundPlayer extends Pick<
  AudioPlayer,
  "loop" | "play" | "pause" | "remove" | "release"
> {
  addListener(
    event: "playbackStatusUpdate",
    listener: (status: Pick<AudioStatus, "didJustFinish">) => void,
  ): unknown;
}

export interface AudioLibrary {
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
  createAudioPlayer(source: AudioSource): SoundPlayer;
}

export type SpeechLibrary = Pick<typeof ExpoSpeech, "speak" | "stop">;

export interface AudioSessionOptions {
  audio: AudioLibrary;
  speech: SpeechLibrary;
  sounds: Record<"beep" | "silence", AudioSource>;
  /**
   * On iOS expo-video shares the session: a running video undoes the ducking,
   * and keeps the music from coming back afterwards.
   */
  isSharedWithVideo: boolean;
  logger: Logger;
}

// iOS refuses to duck unless the sound also plays with the silent switch on.
const DUCK: Partial<AudioMode> = {
  interruptionMode: "duckOthers",
  playsInSilentMode: true,
};
const MIX: Partial<AudioMode> = { ...DUCK, interruptionMode: "mixWithOthers" };

const VIDEO_SETTLE_MS = 100;
const MUSIC_FADE_MS = 250;
/** iOS gives the music back 100 ms after the last player stops. */
const SESSION_RELEASE_MS = 300;
// A phone call or a locked screen can swallow the event that ends a sound.
const BEEP_TIMEOUT_MS = 3000;
const SPEECH_TIMEOUT_MS = 20_000;

function waitUntilDone(
  timeoutMs: number,
  start: (done: () => void) => void,
): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    start(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export function createAudioSession({
  audio,
  speech,
  sounds,
  isSharedWithVideo,
  logger,
}: AudioSessionOptions): AudioSession {
  const runExclusive = createQueue();
  const videos = new Set<PausableVideo>();
  let areVideosPaused = false;
  let hasSetDuckMode = false;
  let latestSpeechId = 0;
  let isBeeping = false;
  /** An announcement is playing or waiting, and has not been stopped. */
  let isAnnouncing = false;
  let endUtterance: (() => void) | undefined;

  async function pauseVideos(): Promise<void> {
    areVideosPaused = true;
    for (const video of videos) video.pause();
    await delay(VIDEO_SETTLE_MS);
  }

  function resumeVideos(): void {
    areVideosPaused = false;
    for (const video of videos) video.resume();
  }

  async function beginDucking(): Promise<void> {
    if (isSharedWithVideo) await pauseVideos();
    // Android turns the speakerphone on at each mode change. It ducks only while
    // a sound plays, so there the mode is set once and never restored.
    else if (hasSetDuckMode) return;
    await audio.setAudioModeAsync(DUCK);
    hasSetDuckMode = true;
  }

  async function restoreMixing(): Promise<void> {
    if (isSharedWithVideo) await audio.setAudioModeAsync(MIX);
  }

  async function playWithDucking(
    source: AudioSource,
    sound: (player: SoundPlayer) => Promise<void>,
  ): Promise<void> {
    let player: SoundPlayer | undefined;
    try {
      await beginDucking();
      player = audio.createAudioPlayer(source);
      await sound(player);
    } finally {
      player?.pause();
      await delay(SESSION_RELEASE_MS);
      player?.remove();
      player?.release();
      await restoreMixing().finally(() => {
        if (areVideosPaused) resumeVideos();
      });
    }
  }

  /** A sound that cannot play, as during a phone call, is simply missed. */
  function enqueue(task: () => Promise<void>): Promise<void> {
    return runExclusive(task).catch((error) =>
      logger.logError("audio.play", error),
    );
  }

  async function beep(player: SoundPlayer): Promise<void> {
    isBeeping = true;
    await waitUntilDone(BEEP_TIMEOUT_MS, (done) => {
      player.addListener("playbackStatusUpdate", (status) => {
        if (status.didJustFinish) done();
      });
      player.play();
    }).finally(() => (isBeeping = false));
  }

  function stopSpeaking(): void {
    latestSpeechId += 1;
    isAnnouncing = false;
    // iOS sends no event for an utterance that is stopped before it has started.
    endUtterance?.();
    speech.stop().catch((error) => logger.logError("audio.stopSpeech", error));
  }

  async function speak(text: string, language: Language): Promise<void> {
    stopSpeaking();
    const speechId = latestSpeechId;
    isAnnouncing = true;
    await enqueue(async () => {
      if (speechId !== latestSpeechId) return;
      // Speech takes no audio focus of its own, so looped silence holds it.
      await playWithDucking(sounds.silence, async (player) => {
        player.loop = true;
        player.play();
        await delay(MUSIC_FADE_MS);
        if (speechId !== latestSpeechId) return;
        await waitUntilDone(SPEECH_TIMEOUT_MS, (done) => {
          endUtterance = done;
          speech.speak(text, {
            language,
            onDone: done,
            onStopped: done,
            onError: done,
          });
        });
      });
    });
    if (speechId === latestSpeechId) isAnnouncing = false;
  }

  void enqueue(restoreMixing);

  return {
    beep: () => enqueue(() => playWithDucking(sounds.beep, beep)),
    speak,
    speakCount(text, language) {
      if (isBeeping || isAnnouncing) return;
      // The library would queue it behind a count that is still being spoken.
      stopSpeaking();
      speech.speak(text, { language });
    },
    stopSpeaking,
    async waitUntilVideoAllowed() {
      if (isSharedWithVideo) await enqueue(async () => undefined);
    },
    attachVideo(video) {
      videos.add(video);
      if (areVideosPaused) video.pause();
      return () => void videos.delete(video);
    },
  };
}
