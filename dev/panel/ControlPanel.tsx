import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Note } from "./parts";
import { DumbbellSection } from "./sections/DumbbellSection";
import { HealthSection } from "./sections/HealthSection";
import { MusicSection } from "./sections/MusicSection";
import { NetworkSection } from "./sections/NetworkSection";
import { RemindersSection } from "./sections/RemindersSection";
import { RestAlertSection } from "./sections/RestAlertSection";
import { SampleHistorySection } from "./sections/SampleHistorySection";
import { SpeechSection } from "./sections/SpeechSection";

export function ControlPanel(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Note>
        Stand-ins for the world around the phone. None is in a release.
      </Note>
      <DumbbellSection />
      <HealthSection />
      <MusicSection />
      <SpeechSection />
      <NetworkSection />
      <RestAlertSection />
      <RemindersSection />
      <SampleHistorySection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
