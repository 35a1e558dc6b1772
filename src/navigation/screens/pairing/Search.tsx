import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Group, useAttempt } from "../../../components";
import {
  SensorError,
  type NearbyDumbbell,
} from "../../../services/dumbbell/types";
import { useAppDispatch } from "../../../store/hooks";
import { pairDumbbell } from "../../../store/sensor/thunks";
import { Blocked, isPhoneErrorKind } from "./Blocked";
import { DeviceRow } from "./DeviceRow";
import { PairingFrame } from "./PairingFrame";
import { useScan } from "./useScan";

export function Search(): ReactElement {
  const { t } = useTranslation(["pairing", "sensorErrors"]);
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { isScanning, found, errorKind, restartScan, stopScan } = useScan();
  const [connectingId, setConnectingId] = useState<string | null>(null);
  const [connectError, setConnectError] = useState<SensorError | null>(null);

  async function connectDumbbell(dumbbell: NearbyDumbbell): Promise<void> {
    setConnectError(null);
    setConnectingId(dumbbell.id);
    // A running scan competes with the connection attempt for the radio.
    stopScan();
    await attempt(
      dispatch(pairDumbbell(dumbbell)).catch((error: unknown) => {
        if (!(error instanceof SensorError)) throw error;
        if (isPhoneErrorKind(error.errorKind)) stopScan(error.errorKind);
        else setConnectError(error);
      }),
    );
    setConnectingId(null);
  }

  function retryScan(): void {
    setConnectError(null);
    restartScan();
  }

  if (isPhoneErrorKind(errorKind))
    return <Blocked errorKind={errorKind} onRetry={retryScan} />;

  const isBusy = isScanning || connectingId !== null;
  const emptyStage = isScanning ? "scanning" : "noneFound";
  const stage = found.length > 0 ? "choose" : emptyStage;
  return (
    <PairingFrame
      beacon={{
        state: isBusy ? "searching" : "idle",
        icon: stage === "noneFound" ? SearchX : BluetoothSearching,
      }}
      heading={t(`${stage}.heading`)}
      message={t(`${stage}.message`)}
      footer={
        <>
          {connectError && (
            <Banner
              tone="danger"
              icon={CircleAlert}
              title={t(`sensorErrors:${connectError.errorKind}.heading`)}
              message={t(`sensorErrors:${connectError.errorKind}.message`)}
            />
          )}
          {!isBusy && (
            <Button
              variant={stage === "choose" ? "outlined" : "primary"}
              label={t("scanAgain")}
              onPress={retryScan}
            />
          )}
        </>
      }
    >
      {found.length > 0 && (
        <Group title={t("nearby")}>
          {found.map((dumbbell) => (
            <DeviceRow
              key={dumbbell.id}
              dumbbell={dumbbell}
              isConnecting={dumbbell.id === connectingId}
              onPress={
                connectingId === null
                  ? () => void connectDumbbell(dumbbell)
                  : undefined
              }
            />
          ))}
        </Group>
      )}
    </PairingFrame>
  );
}
