import { useNavigation } from "@react-navigation/native";
import BatteryLow from "lucide-react-native/icons/battery-low";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import {
  selectIsBatteryLow,
  selectPairedDevice,
} from "../../../store/sensor/selectors";
import { SensorBar, type SensorBarProps } from "./SensorBar";

/** A `SensorBar` that opens Device Pairing and shows a low battery. */
export function PairingLink(props: SensorBarProps): ReactElement {
  const { t } = useTranslation("pairing");
  const navigation = useNavigation();
  return (
    <SensorBar
      testID="open-pairing"
      accessibilityHint={t("title")}
      onPress={() => navigation.navigate("Pairing")}
      trailing={<LowBatteryBadge />}
      {...props}
    />
  );
}

function LowBatteryBadge(): ReactNode {
  const { t } = useTranslation("pairing");
  const isBatteryLow = useAppSelector(selectIsBatteryLow);
  const batteryPct = useAppSelector(
    (state) => selectPairedDevice(state)?.batteryPct,
  );
  return (
    isBatteryLow && (
      <Badge
        role="img"
        aria-label={t("lowBattery")}
        tone="danger"
        icon={BatteryLow}
        label={t("percent", { value: batteryPct })}
      />
    )
  );
}
