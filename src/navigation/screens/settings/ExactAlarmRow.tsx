import AlarmClock from "lucide-react-native/icons/alarm-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useServices } from "../../../hooks/useServices";

export function ExactAlarmRow(): ReactNode {
  const { t } = useTranslation("cues");
  const { openExactAlarmSettings } = useServices().restAlerts;
  return (
    openExactAlarmSettings && (
      <Row
        label={t("exactAlarms")}
        hint={t("exactAlarmsHint")}
        icon={AlarmClock}
        onPress={() => void openExactAlarmSettings()}
      />
    )
  );
}
