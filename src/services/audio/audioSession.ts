import type {
  AudioMode,
  AudioPlayer,
  AudioSource,
  AudioStatus,
} from "expo-audio";
import type * as ExpoSpeech from "expo-speech";
import type { Language } from "../../catalog/types";
import { createQueue } from "../../utils/queue";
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

export interface AudioSessionOptions {
  audio: AudioLibrary;
  speech: Pick<typeof ExpoSpeech, "speak" | "stop">;
  sounds: Record<"beep" | "silence", AudioSource>;
  /**
   * On iOS expo-video shares the session: a running video undoes the ducking,
   * and keeps the music from coming back afterwards.
   */
  holdsVideo: boolean;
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

function delay(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

function untilDone(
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
  holdsVideo,
}: AudioSessionOptions): AudioSession {
  const inTurn = createQueue();
  const videos = new Set<PausableVideo>();
  let holding = false;
  let speechRound = 0;

  async function holdVideos(): Promise<void> {
    holding = true;
    for (const video of videos) video.pause();
    await delay(VIDEO_SETTLE_MS);
  }

  function resumeVideos(): void {
    holding = false;
    for (const video of videos) video.resume();
  }

  async function duckFor(
    source: AudioSource,
    sound: (player: SoundPlayer) => Promise<void>,
  ): Promise<void> {
    let player: SoundPlayer | undefined;
    try {
      if (holdsVideo) await holdVideos();
      await audio.setAudioModeAsync(DUCK);
      player = audio.createAudioPlayer(source);
      await sound(player);
    } finally {
      player?.pause();
      await delay(SESSION_RELEASE_MS);
      player?.remove();
      player?.release();
      await audio.setAudioModeAsync(MIX).finally(() => {
        if (holding) resumeVideos();
      });
    }
  }

  /** A sound that cannot play, as during a phone call, is simply missed. */
  function enqueue(task: () => Promise<void>): Promise<void> {
    return inTurn(task).catch(() => undefined);
  }

  function beep(player: SoundPlayer): Promise<void> {
    return untilDone(BEEP_TIMEOUT_MS, (done) => {
      player.addListener("playbackStatusUpdate", (status) => {
        if (status.didJustFinish) done();
      });
      player.play();
    });
  }

  function speak(text: string, language: Language): Promise<void> {
    const round = speechRound;
    return enqueue(async () => {
      if (round !== speechRound) return;
      // Speech takes no audio focus of its own, so looped silence holds it.
      await duckFor(sounds.silence, async (player) => {
        player.loop = true;
        player.play();
        await delay(MUSIC_FADE_MS);
        if (round !== speechRound) return;
        await untilDone(SPEECH_TIMEOUT_MS, (done) =>
          speech.speak(text, {
            language,
            onDone: done,
            onStopped: done,
            onError: done,
          }),
        );
      });
    });
  }

  void enqueue(() => audio.setAudioModeAsync(MIX));

  return {
    beep: () => enqueue(() => duckFor(sounds.beep, beep)),
    speak,
    stopSpeaking() {
      speechRound += 1;
      speech.stop().catch(() => undefined);
    },
    async waitUntilVideoAllowed() {
      if (holdsVideo) await enqueue(async () => undefined);
    },
    attachVideo(video) {
      videos.add(video);
      if (holding) video.pause();
      return () => void videos.delete(video);
    },
  };
}
