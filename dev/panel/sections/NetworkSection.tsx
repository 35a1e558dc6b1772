import type { ReactElement } from "react";
import { standIns } from "../../standIns";
import { Action, Actions, Section, useObserved } from "../parts";

export function NetworkSection(): ReactElement {
  const { airplaneMode } = standIns;
  const cut = useObserved(airplaneMode);
  return (
    <Section title="Network">
      <Actions>
        <Action
          label="Online"
          selected={!cut}
          onPress={() => airplaneMode.set(false)}
        />
        <Action
          label="Airplane mode"
          selected={cut}
          onPress={() => airplaneMode.set(true)}
        />
      </Actions>
    </Section>
  );
}
