import type { InterruptionMode } from "expo-audio";
import type { AudioLibrary } from "../../src/services/audio/audioSession";
import { createObservable, type Observable } from "./observable";

export type MusicState = "playing" | "ducked" | "stopped";

export interface StandInMusic {
  state: Observable<MusicState>;
  /** Every state that the music has been in, oldest first. */
  history(): MusicState[];
  /** Wraps the audio library, so that the music reacts to what the app plays. */
  listenTo(audio: AudioLibrary): AudioLibrary;
}

const UNDER_A_SOUND: Record<InterruptionMode, MusicState> = {
  mixWithOthers: "playing",
  duckOthers: "ducked",
  doNotMix: "stopped",
};

/** Another app's music. Once stopped, it waits for its user to press play. */
export function createStandInMusic(): StandInMusic {
  const state = createObservable<MusicState>("playing");
  const history = [state.get()];
  state.subscribe((next) => history.push(next));
  let mode: InterruptionMode = "doNotMix";

  function become(next: MusicState): void {
    if (state.get() !== "stopped" && state.get() !== next) state.set(next);
  }

  return {
    state,
    history: () => [...history],
    listenTo: (audio) => ({
      async setAudioModeAsync(next) {
        await audio.setAudioModeAsync(next);
        mode = next.interruptionMode ?? mode;
      },
      createAudioPlayer(source) {
        const player = audio.createAudioPlayer(source);
        return {
          get loop() {
            return player.loop;
          },
          set loop(loop) {
            player.loop = loop;
          },
          play() {
            player.play();
            become(UNDER_A_SOUND[mode]);
          },
          pause() {
            player.pause();
            become("playing");
          },
          remove: () => player.remove(),
          release: () => player.release(),
          addListener: (event, listener) => player.addListener(event, listener),
        };
      },
    }),
  };
}
