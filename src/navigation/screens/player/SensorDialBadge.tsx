import Bluetooth from "lucide-react-native/icons/bluetooth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectSensedDialKg } from "../../../store/sensor/selectors";
import { space } from "../../../theme";

/** Shows the connected dumbbell's current weight during rest. */
export function SensorDialBadge(): ReactNode {
  const { t } = useTranslation("sensorStatus");
  const format = useFormat();
  const dialKg = useAppSelector(selectSensedDialKg);
  if (dialKg === null) return null;

  const weight = format.weight(dialKg);
  return (
    <Badge
      testID="sensor-badge"
      accessible
      role="status"
      aria-label={t("dialReading", { weight })}
      tone="live"
      icon={Bluetooth}
      label={weight}
      style={styles.badge}
    />
  );
}

// The negative margin keeps the parent row at its height without the badge.
const styles = StyleSheet.create({ badge: { marginVertical: -space.xs } });
