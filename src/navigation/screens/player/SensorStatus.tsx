import Bluetooth from "lucide-react-native/icons/bluetooth";
import BluetoothConnected from "lucide-react-native/icons/bluetooth-connected";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import PersonStanding from "lucide-react-native/icons/person-standing";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MountGuard } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { selectFollowAlongStatus } from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import { flushBacklog } from "../../../store/sensor/backlog";
import {
  selectPlayerSensorStatus,
  type SensedSetStatus,
} from "../../../store/sensor/playerStatus";
import {
  selectConnectionErrorKind,
  selectIsConnectionLost,
} from "../../../store/sensor/selectors";
import { logTrial } from "../../../store/sensor/thunks";
import {
  selectCurrentSet,
  selectSensedDraft,
} from "../../../store/workout/selectors";
import { isPhoneErrorKind } from "../pairing/Blocked";
import { PairingLink } from "./PairingLink";
import { SensorBar, type SensorBarProps } from "./SensorBar";

function SensedSetBar({ status }: { status: SensedSetStatus }): ReactElement {
  const { t } = useTranslation(["sensorStatus", "sets"]);
  const format = useFormat();
  const plannedKg = useAppSelector(
    (state) => selectCurrentSet(state)?.weightKg ?? 0,
  );
  const source =
    status === "corrected" || status === "totalEntered"
      ? "sensor_edited"
      : "sensor";
  const isWarning = status === "noReps" || status === "mayMissReps";
  return (
    <PairingLink
      tone={isWarning ? "danger" : "live"}
      isAlert={isWarning}
      icon={BluetoothConnected}
      title={t(`sets:source.${source}`)}
      titleTestID="sensor-badge"
      message={t(`live.${status}`, { weight: format.weight(plannedKg) })}
    />
  );
}

/** Says who counts while the dumbbell cannot. */
function useFallbackMessage(): string {
  const { t } = useTranslation("sensorStatus");
  const status = useAppSelector(selectFollowAlongStatus);
  const showsFields = status === "off" || status === "paused";
  return t(showsFields ? "manualEntry" : "pacedEntry");
}

function ConnectingBar(): ReactElement {
  const { t } = useTranslation("pairing");
  const message = useFallbackMessage();
  return (
    <PairingLink
      tone="ink"
      icon={BluetoothSearching}
      title={t("status.connecting")}
      message={message}
    />
  );
}

function ConnectionBanner(): ReactElement {
  const { t } = useTranslation(["sensorStatus", "sensorErrors"]);
  const errorKind = useAppSelector(selectConnectionErrorKind);
  const isLost = useAppSelector(selectIsConnectionLost);
  const isMidSet = useAppSelector((state) =>
    Boolean(selectSensedDraft(state)?.count),
  );
  const fallbackMessage = useFallbackMessage();

  function getBarProps(): Omit<SensorBarProps, "message"> {
    const failure = { tone: "danger", icon: BluetoothOff } as const;
    if (isPhoneErrorKind(errorKind))
      return { ...failure, title: t(`sensorErrors:${errorKind}.heading`) };
    return isLost
      ? { ...failure, title: t("connectionLost.title") }
      : { tone: "ink", icon: BluetoothSearching, title: t("notConnected") };
  }

  // `announceConnectionLoss` speaks a loss, with throttling.
  return (
    <View testID="connection-banner" role="alert">
      <PairingLink
        isAlert={!isLost}
        message={isMidSet ? t("connectionLost.midSet") : fallbackMessage}
        {...getBarProps()}
      />
    </View>
  );
}

function WriteFailure(): ReactElement {
  const { t } = useTranslation("sensorStatus");
  const write = useWrite();
  const isLost = useAppSelector(selectIsConnectionLost);
  return (
    <>
      {isLost && <ConnectionBanner />}
      <SensorBar
        isAlert
        tone="danger"
        icon={CircleAlert}
        title={t("writeFailed.title")}
        message={t("writeFailed.message")}
        onPress={() => void write(flushBacklog())}
      />
    </>
  );
}

function TrialOffer(): ReactNode {
  const { t } = useTranslation("sensorStatus");
  const format = useFormat();
  const write = useWrite();
  const trial = useAppSelector((state) => selectSensedDraft(state)?.trial);
  if (!trial) return null;
  return (
    <MountGuard>
      <SensorBar
        isAlert
        testID="trial-offer"
        tone="ink"
        icon={Plus}
        title={t("trial.title", { lift: format.set(trial, "dumbbell") })}
        message={t("trial.message")}
        onPress={() => void write(logTrial())}
      />
    </MountGuard>
  );
}

const NOTICE_ICONS = {
  unpaired: Bluetooth,
  manualSet: Pencil,
  pacedSet: BluetoothConnected,
  optionalLoad: PersonStanding,
};

/** The Player's sensor row. It renders nothing for a manual model. */
export function SensorStatus(): ReactNode {
  const { t } = useTranslation(["sensorStatus", "common"]);
  const status = useAppSelector(selectPlayerSensorStatus);
  switch (status) {
    case "hidden":
      return null;
    case "unpaired":
    case "manualSet":
    case "pacedSet":
    case "optionalLoad":
      return (
        <PairingLink
          tone="ink"
          icon={NOTICE_ICONS[status]}
          title={t(`${status}.title`)}
          message={t(`${status}.message`)}
        />
      );
    case "connecting":
      return <ConnectingBar />;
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
      return <ConnectionBanner />;
    case "writeFailed":
      return <WriteFailure />;
    case "trialOffered":
      return <TrialOffer />;
    default:
      return <SensedSetBar status={status} />;
  }
}
