import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { PANEL_COLORS } from "./colors";
import { ControlPanel } from "./ControlPanel";
import { Overlay } from "./Overlay";
import { panelOpen } from "./panelOpen";
import { useObserved } from "./parts";

/** The panel behind a tab narrow enough to stay in the screens' side margin. */
export function PanelDrawer(): ReactElement {
  const open = useObserved(panelOpen);
  if (open) {
    return (
      <Overlay label="Stand-ins" onClose={() => panelOpen.set(false)}>
        <ControlPanel />
      </Overlay>
    );
  }
  return (
    <Pressable
      id="stand-ins-tab"
      role="button"
      aria-label="Stand-ins"
      onPress={() => panelOpen.set(true)}
      style={styles.tab}
    >
      <View style={styles.grip} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "30%",
    right: 0,
    width: 14,
    height: 56,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  grip: {
    width: 5,
    height: 40,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    opacity: 0.6,
    backgroundColor: PANEL_COLORS.muted,
  },
});
