import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { PANEL_COLORS } from "./colors";
import { Action } from "./parts";

interface OverlayProps {
  label: string;
  children: ReactNode;
  onClose(): void;
}

export function Overlay({
  label,
  children,
  onClose,
}: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={styles.outside}
          onPress={onClose}
        />
        <View style={styles.sheet}>
          {children}
          <Action label="Close" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: PANEL_COLORS.scrim },
  outside: { flex: 1 },
  sheet: {
    maxHeight: "85%",
    gap: 10,
    padding: 16,
    paddingBottom: 32,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: PANEL_COLORS.page,
  },
});
