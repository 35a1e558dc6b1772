import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import Lock from "lucide-react-native/icons/lock";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import type { Obstacle } from "../../../services/dumbbell/types";
import { PairingFrame } from "./PairingFrame";

const ICONS = {
  denied: Lock,
  bluetoothOff: BluetoothOff,
  locationOff: MapPinOff,
  noBluetooth: BluetoothOff,
};

type PhoneObstacle = keyof typeof ICONS;

/** The others lie with one dumbbell, not with the phone. */
export function isPhoneObstacle(
  obstacle: Obstacle | null,
): obstacle is PhoneObstacle {
  return obstacle !== null && obstacle in ICONS;
}

interface BlockedProps {
  obstacle: PhoneObstacle;
  onRetry: () => void;
  children?: ReactNode;
}

export function Blocked({
  obstacle,
  onRetry,
  children,
}: BlockedProps): ReactElement {
  const { t } = useTranslation(["sensorObstacles", "common"]);
  const { device } = useServices();
  const isDenied = obstacle === "denied";
  return (
    <PairingFrame
      beacon={{ state: "idle", icon: ICONS[obstacle] }}
      heading={t(`${obstacle}.heading`)}
      message={t(`${obstacle}.message`)}
      footer={
        obstacle !== "noBluetooth" && (
          <>
            {isDenied && (
              <Button
                label={t("openSettings")}
                onPress={() => void device.openSettings()}
              />
            )}
            <Button
              variant={isDenied ? "plain" : "primary"}
              label={t("common:tryAgain")}
              onPress={onRetry}
            />
          </>
        )
      }
    >
      {children}
    </PairingFrame>
  );
}
