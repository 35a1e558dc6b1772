import Bluetooth from "lucide-react-native/icons/bluetooth";
import BluetoothConnected from "lucide-react-native/icons/bluetooth-connected";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Play from "lucide-react-native/icons/play";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { catchUpWithSensor } from "../../../store/sensor/backlog";
import {
  selectPlayerSensorStatus,
  type LiveSetStatus,
} from "../../../store/sensor/playerStatus";
import { selectConnectionObstacle } from "../../../store/sensor/selectors";
import { startSetNow } from "../../../store/sensor/thunks";
import { selectSetToDo } from "../../../store/workout/selectors";
import { isPhoneObstacle } from "../pairing/Blocked";
import { PairingLink } from "./PairingLink";
import { SensorBar, type SensorBarProps } from "./SensorBar";

function LiveSetBar({ status }: { status: LiveSetStatus }): ReactElement {
  const { t } = useTranslation(["sensorStatus", "sets"]);
  const format = useFormat();
  const plannedKg = useAppSelector(
    (state) => selectSetToDo(state)?.plannedKg ?? 0,
  );
  const source = status === "corrected" ? "sensor_edited" : "sensor";
  return (
    <PairingLink
      tone={status === "noReps" ? "danger" : "live"}
      isAlert={status === "noReps"}
      icon={BluetoothConnected}
      title={t(`sets:source.${source}`)}
      titleTestID="sensor-badge"
      message={t(`live.${status}`, { weight: format.weight(plannedKg) })}
    />
  );
}

function ConnectionBanner({ isLost }: { isLost: boolean }): ReactElement {
  const { t } = useTranslation(["sensorStatus", "sensorObstacles"]);
  const obstacle = useAppSelector(selectConnectionObstacle);

  function getBarProps(): SensorBarProps {
    if (isPhoneObstacle(obstacle)) {
      return {
        tone: "danger",
        icon: BluetoothOff,
        title: t(`sensorObstacles:${obstacle}.heading`),
        message: t("manualEntry"),
      };
    }
    if (isLost) {
      return {
        tone: "danger",
        icon: BluetoothOff,
        title: t("connectionLost.title"),
        message: t("manualEntry"),
      };
    }
    return {
      tone: "ink",
      icon: BluetoothSearching,
      title: t("notConnected"),
      message: t("manualEntry"),
    };
  }

  // `announceConnectionLoss` speaks a loss, with throttling.
  return (
    <View testID="connection-banner" role="alert">
      <PairingLink isAlert={!isLost} {...getBarProps()} />
    </View>
  );
}

/** The Player's sensor row. It renders nothing for a manual model. */
export function SensorStatus(): ReactNode {
  const { t } = useTranslation(["sensorStatus", "pairing", "common"]);
  const write = useWrite();
  const status = useAppSelector(selectPlayerSensorStatus);
  switch (status) {
    case "hidden":
      return null;
    case "unpaired":
      return (
        <PairingLink
          tone="ink"
          icon={Bluetooth}
          title={t("unpaired.title")}
          message={t("unpaired.message")}
        />
      );
    case "connecting":
      return (
        <PairingLink
          tone="ink"
          icon={BluetoothSearching}
          title={t("pairing:status.connecting")}
          message={t("manualEntry")}
        />
      );
    case "bodyweight":
      return (
        <PairingLink
          tone="ink"
          icon={PersonStanding}
          title={t("common:bodyweight")}
          message={t("live.bodyweight")}
        />
      );
    case "notConnected":
    case "connectionLost":
      return <ConnectionBanner isLost={status === "connectionLost"} />;
    case "writeFailed":
      return (
        <SensorBar
          isAlert
          tone="danger"
          icon={CircleAlert}
          title={t("writeFailed.title")}
          message={t("writeFailed.message")}
          onPress={() => void write(catchUpWithSensor())}
        />
      );
    case "repsDuringRest":
      return (
        <SensorBar
          isAlert
          tone="onInk"
          icon={Play}
          title={t("repsDuringRest.title")}
          message={t("repsDuringRest.message")}
          onPress={() => void write(startSetNow())}
        />
      );
    default:
      return <LiveSetBar status={status} />;
  }
}
