import { useSyncExternalStore, type ReactElement } from "react";
import { standIns } from "../../standIns";
import { Action, Note, Section, useObserved } from "../parts";

export function MusicSection(): ReactElement {
  const { music } = standIns;
  const state = useObserved(music.state);
  const duckCount = useSyncExternalStore(
    music.state.subscribe,
    () => music.history().filter((past) => past === "ducked").length,
  );
  return (
    <Section title={`Music in another app: ${state}`}>
      <Note>Times ducked: {duckCount}</Note>
      {state === "stopped" && (
        <Action label="Play" onPress={() => music.state.set("playing")} />
      )}
    </Section>
  );
}
