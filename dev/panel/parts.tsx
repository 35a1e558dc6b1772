import { useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import type { Observable } from "../standIns/observable";
import { PANEL_COLORS } from "./colors";

export function useObserved<Value>(source: Observable<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Note({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.note}>{children}</Text>;
}

export function Actions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

interface ActionProps {
  label: string;
  selected?: boolean;
  onPress(): void;
}

export function Action({
  label,
  selected,
  onPress,
}: ActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.action,
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, selected && styles.selectedLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 8,
    padding: 12,
    borderRadius: 12,
    backgroundColor: PANEL_COLORS.card,
  },
  title: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: "600" },
  note: { color: PANEL_COLORS.muted, fontSize: 13, lineHeight: 18 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  action: {
    minHeight: 36,
    minWidth: 44,
    paddingHorizontal: 12,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  selected: { backgroundColor: PANEL_COLORS.text },
  pressed: { opacity: 0.7 },
  label: { color: PANEL_COLORS.text, fontSize: 13, fontWeight: "600" },
  selectedLabel: { color: PANEL_COLORS.page },
});
