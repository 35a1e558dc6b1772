import Dumbbell from "lucide-react-native/icons/dumbbell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Row } from "../../../components";
import type { NearbyDumbbell } from "../../../services/dumbbell/types";
import { radius, useTheme } from "../../../theme";

const SIGNALS = [
  { strength: "weak", fromDbm: -Infinity, barHeight: 7 },
  { strength: "good", fromDbm: -80, barHeight: 12 },
  { strength: "strong", fromDbm: -65, barHeight: 17 },
] as const;

interface DeviceRowProps {
  dumbbell: NearbyDumbbell;
  isConnecting: boolean;
  onPress?: () => void;
}

export function DeviceRow({
  dumbbell,
  isConnecting,
  onPress,
}: DeviceRowProps): ReactElement {
  const { t } = useTranslation("pairing");
  const { colors } = useTheme();
  const rssi = dumbbell.rssi ?? -Infinity;
  const { strength } =
    SIGNALS.findLast(({ fromDbm }) => rssi >= fromDbm) ?? SIGNALS[0];
  const bars = (
    <View style={styles.bars}>
      {SIGNALS.map(({ fromDbm, barHeight: height }) => (
        <View
          key={height}
          style={[
            styles.bar,
            {
              height,
              backgroundColor: rssi >= fromDbm ? colors.ink : colors.track,
            },
          ]}
        />
      ))}
    </View>
  );
  return (
    <Row
      testID="device-row"
      icon={Dumbbell}
      label={dumbbell.name}
      hint={isConnecting ? t("status.connecting") : t(`signal.${strength}`)}
      trailing={
        isConnecting ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          bars
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 4, borderRadius: radius.round },
});
