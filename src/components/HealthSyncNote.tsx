import HeartPulse from "lucide-react-native/icons/heart-pulse";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDashboardName } from "../hooks/useDashboardName";
import { space } from "../theme";
import type { HealthSyncState } from "../training/types";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function HealthSyncNote({
  state,
}: {
  state: HealthSyncState;
}): ReactElement {
  const { t } = useTranslation("health");
  const dashboard = useDashboardName();
  return (
    <View testID="health-sync-note" style={styles.note}>
      <Icon
        icon={HeartPulse}
        size={16}
        tone={state === "synced" ? "live" : "faint"}
      />
      <Text variant="caption" tone="muted" style={styles.words}>
        {t(`state.${state}`, { dashboard })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
});
