import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import Lock from "lucide-react-native/icons/lock";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import type { SensorErrorKind } from "../../../services/dumbbell/types";
import { PairingFrame } from "./PairingFrame";

const ICONS = {
  denied: Lock,
  bluetoothOff: BluetoothOff,
  locationOff: MapPinOff,
  noBluetooth: BluetoothOff,
};

type PhoneErrorKind = keyof typeof ICONS;

/** The others lie with one dumbbell, not with the phone. */
export function isPhoneErrorKind(
  errorKind: SensorErrorKind | null,
): errorKind is PhoneErrorKind {
  return errorKind !== null && errorKind in ICONS;
}

interface BlockedProps {
  errorKind: PhoneErrorKind;
  onRetry: () => void;
  children?: ReactNode;
}

export function Blocked({
  errorKind,
  onRetry,
  children,
}: BlockedProps): ReactElement {
  const { t } = useTranslation(["sensorErrors", "common"]);
  const { device } = useServices();
  const isDenied = errorKind === "denied";
  return (
    <PairingFrame
      beacon={{ state: "idle", icon: ICONS[errorKind] }}
      heading={t(`${errorKind}.heading`)}
      message={t(`${errorKind}.message`)}
      footer={
        errorKind !== "noBluetooth" && (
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
