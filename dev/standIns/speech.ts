import type { SpeechLibrary } from "../../src/services/audio/audioSession";
import { createObservable, type Observable } from "./observable";

export interface SpeechRecorder {
  /** Every text that the app has spoken, oldest first. */
  transcript: Observable<string[]>;
  /** Wraps the speech library, which still speaks. */
  listenTo(speech: SpeechLibrary): SpeechLibrary;
}

export function createSpeechRecorder(): SpeechRecorder {
  const transcript = createObservable<string[]>([]);
  return {
    transcript,
    listenTo: (speech) => ({
      stop: speech.stop,
      speak(text, options) {
        transcript.set([...transcript.get(), text]);
        speech.speak(text, options);
      },
    }),
  };
}
