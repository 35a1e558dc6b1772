import type { ReactElement } from "react";
import { standIns } from "../../standIns";
import { Note, Section, useObserved } from "../parts";

const SHOWN_UTTERANCE_COUNT = 20;

export function SpeechSection(): ReactElement {
  const transcript = useObserved(standIns.speech.transcript);
  return (
    <Section title="What the coach said">
      <Note>
        {transcript.slice(-SHOWN_UTTERANCE_COUNT).join(" · ") || "Nothing yet"}
      </Note>
    </Section>
  );
}
