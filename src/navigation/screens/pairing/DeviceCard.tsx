import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Badge,
  Card,
  Divider,
  ProgressBar,
  Stat,
  Text,
} from "../../../components";
import type { PairedDevice } from "../../../db/profile/pairedDevice";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import {
  selectConnectionStatus,
  selectIsBatteryLow,
  selectSensedDialKg,
} from "../../../store/sensor/selectors";
import { space } from "../../../theme";
import { toLocalDay } from "../../../training/dates";

export function DeviceCard({
  device: { name, batteryPct, lastSeenAt },
}: {
  device: PairedDevice;
}): ReactElement {
  const { t } = useTranslation("pairing");
  const format = useFormat();
  const today = useToday();
  const status = useAppSelector(selectConnectionStatus);
  const dialKg = useAppSelector(selectSensedDialKg);
  const isBatteryLow = useAppSelector(selectIsBatteryLow);
  const isConnected = status === "connected";
  const lastDay = toLocalDay(lastSeenAt);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Badge
          label={t(`status.${status}`)}
          tone={isConnected ? "live" : "ink"}
          dot={isConnected}
        />
      </View>
      <Divider />
      <View style={styles.stats}>
        {dialKg === null ? (
          <Stat
            label={t("lastSeen")}
            value={
              lastDay === today
                ? format.time(lastSeenAt)
                : format.day(lastDay, "short")
            }
            style={styles.stat}
          />
        ) : (
          <Stat
            label={t("onDial")}
            value={format.weightValue(dialKg)}
            unit={format.units}
            style={styles.stat}
          />
        )}
        {batteryPct !== null && (
          <View style={styles.stat}>
            <Stat
              label={t("battery")}
              value={t("percent", { value: batteryPct })}
            />
            <ProgressBar
              label={t("battery")}
              value={batteryPct / 100}
              tone={isBatteryLow ? "danger" : "ink"}
              style={styles.charge}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  name: { flexShrink: 1 },
  stats: { flexDirection: "row", gap: space.lg },
  stat: { flex: 1 },
  charge: { marginTop: space.xs },
});
