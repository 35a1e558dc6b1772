import type { ReactElement } from "react";
import { restartWithSampleSets } from "../../sampleHistory/atNextLaunch";
import { Action, Actions, Note, Section } from "../parts";

const SET_COUNTS = [100, 1000, 10_000, 100_000];

export function SampleHistorySection(): ReactElement {
  return (
    <Section title="Sample history">
      <Note>Adds this many made-up sets and restarts the app.</Note>
      <Actions>
        {SET_COUNTS.map((count) => (
          <Action
            key={count}
            label={`+${count.toLocaleString("en")}`}
            onPress={() => void restartWithSampleSets(count)}
          />
        ))}
      </Actions>
    </Section>
  );
}
