import { useNavigation } from "@react-navigation/native";
import BatteryLow from "lucide-react-native/icons/battery-low";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import Check from "lucide-react-native/icons/check";
import { useCallback, useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Group,
  Row,
  useAttempt,
  useConfirm,
} from "../../../components";
import type { PairedDevice } from "../../../db/profile/pairedDevice";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  selectConnectionErrorKind,
  selectConnectionStatus,
  selectIsBatteryLow,
} from "../../../store/sensor/selectors";
import {
  refreshConnection,
  forgetDumbbell,
} from "../../../store/sensor/thunks";
import { Blocked, isPhoneErrorKind } from "./Blocked";
import { DeviceCard } from "./DeviceCard";
import { PairingFrame } from "./PairingFrame";

export function PairedDumbbell({
  device,
}: {
  device: PairedDevice;
}): ReactElement {
  const { t } = useTranslation(["pairing", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { dumbbell } = useServices();
  const isConnected = useAppSelector(selectConnectionStatus) === "connected";
  const errorKind = useAppSelector(selectConnectionErrorKind);
  const isBatteryLow = useAppSelector(selectIsBatteryLow);

  // The system can take a permission back, and only this screen may ask again.
  const retry = useCallback(() => {
    void dumbbell.requestPermission().then(() => dispatch(refreshConnection()));
  }, [dispatch, dumbbell]);
  useEffect(retry, [retry]);

  async function forget(): Promise<void> {
    const agreed = await confirm({
      title: t("forget.question", { name: device.name }),
      message: t("forget.message"),
      confirmLabel: t("forget.confirm"),
      destructive: true,
    });
    if (agreed) await attempt(dispatch(forgetDumbbell()));
  }

  const details = (
    <>
      <DeviceCard device={device} />
      {isBatteryLow && (
        <Banner tone="danger" icon={BatteryLow} message={t("lowBattery")} />
      )}
      <Group>
        <Row
          destructive
          label={t("forget.action")}
          onPress={() => void forget()}
        />
      </Group>
    </>
  );

  if (isPhoneErrorKind(errorKind)) {
    return (
      <Blocked errorKind={errorKind} onRetry={retry}>
        {details}
      </Blocked>
    );
  }
  const stage = isConnected ? "ready" : "away";
  return (
    <PairingFrame
      beacon={
        isConnected
          ? { state: "live", icon: Check }
          : { state: "searching", icon: BluetoothSearching }
      }
      heading={t(`${stage}.heading`)}
      message={t(`${stage}.message`)}
      footer={
        <Button label={t("common:done")} onPress={() => navigation.goBack()} />
      }
    >
      {details}
    </PairingFrame>
  );
}
