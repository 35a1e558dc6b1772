import HeartPulse from "lucide-react-native/icons/heart-pulse";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, SwitchRow, useAttempt } from "../../../components";
import { useDashboardName } from "../../../hooks/useDashboardName";
import { useServices } from "../../../hooks/useServices";
import { selectHealthSwitch } from "../../../store/health/selectors";
import { setHealthSync } from "../../../store/health/thunks";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";

export function HealthSyncGroup(): ReactElement {
  const { t } = useTranslation("health");
  const { health } = useServices();
  const dashboard = useDashboardName();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const position = useAppSelector(selectHealthSwitch);
  const isBlocked = position === "denied" || position === "unavailable";
  const blockedHint =
    position === "denied"
      ? "denied"
      : (`unavailable.${health.dashboard}` as const);

  return (
    <Group
      title={t("title")}
      footnote={t(`hint.${isBlocked ? blockedHint : "purpose"}`, { dashboard })}
    >
      <SwitchRow
        label={t("sync")}
        icon={HeartPulse}
        value={position === "on"}
        disabled={isBlocked}
        onChange={(on) => void attempt(dispatch(setHealthSync(on)))}
      />
      {position === "denied" && (
        <Row
          label={t("allow")}
          icon={KeyRound}
          onPress={() => void health.openSettings()}
        />
      )}
    </Group>
  );
}
