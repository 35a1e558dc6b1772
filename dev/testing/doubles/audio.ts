import type {
  AudioSessionOptions,
  SoundPlayer,
} from "../../../src/services/audio/audioSession";

export interface AudioDouble extends Pick<
  AudioSessionOptions,
  "audio" | "speech"
> {
  /** Each call, after the time at which it was made. */
  calls: string[];
  note(call: string): void;
  faults: { neverFinishes: boolean; refusesToPlay: boolean };
}

const SOUND_MS = 750;
const SPEECH_MS = 4000;

/** expo-audio and expo-speech, with iOS's checks. */
export function createAudioDouble(): AudioDouble {
  const calls: string[] = [];
  const faults = { neverFinishes: false, refusesToPlay: false };
  let reportStop: (() => void) | undefined;

  function note(call: string): void {
    calls.push(`${Date.now()} ${call}`);
  }

  return {
    calls,
    note,
    faults,
    audio: {
      async setAudioModeAsync({ interruptionMode, playsInSilentMode }) {
        if (interruptionMode === "duckOthers" && !playsInSilentMode)
          throw new Error("Impossible audio mode");
        note(`mode ${interruptionMode}`);
      },
      createAudioPlayer(source) {
        let report: Parameters<SoundPlayer["addListener"]>[1] | undefined;
        return {
          loop: false,
          addListener: (_event, listener) => (report = listener),
          play() {
            if (faults.refusesToPlay)
              throw new Error("Session activation failed");
            note(`${this.loop ? "loop" : "play"} ${source}`);
            report?.({ didJustFinish: false });
            if (!faults.neverFinishes)
              setTimeout(() => report?.({ didJustFinish: true }), SOUND_MS);
          },
          pause: () => note(`pause ${source}`),
          remove: () => undefined,
          release: () => note(`release ${source}`),
        };
      },
    },
    speech: {
      speak(text, options) {
        note(`speak ${options?.language} ${text}`);
        reportStop = options?.onStopped;
        if (!faults.neverFinishes)
          setTimeout(() => options?.onDone?.(), SPEECH_MS);
      },
      stop: async () => reportStop?.(),
    },
  };
}
