import type { ReactElement } from "react";
import { Image, StyleSheet, Text } from "react-native";
import { download } from "../browser/download";
import { standIns } from "../standIns";
import { PANEL_COLORS } from "./colors";
import { Overlay } from "./Overlay";
import { Action, Section, useObserved } from "./parts";

/** What a browser shows where a phone opens the system's share sheet. */
export function ShareSheet(): ReactElement | null {
  const { shown } = standIns.shareSheet;
  const item = useObserved(shown);
  if (!item) return null;

  return (
    <Overlay label="Share sheet" onClose={() => shown.set(null)}>
      <Section title="Share sheet">
        {item.kind === "text" ? (
          <>
            <Text testID="shared-text" selectable style={styles.text}>
              {item.text}
            </Text>
            <Action
              label="Copy"
              onPress={() => void navigator.clipboard.writeText(item.text)}
            />
          </>
        ) : (
          <>
            <Image
              testID="shared-image"
              aria-label="Shared image"
              source={{ uri: item.dataUri }}
              resizeMode="contain"
              style={styles.image}
            />
            <Action
              label="Download"
              onPress={() => download(item.dataUri, "detent-record.png")}
            />
          </>
        )}
      </Section>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  text: { color: PANEL_COLORS.text, fontSize: 17, lineHeight: 24 },
  image: { height: 340 },
});
