import HeartPulse from "lucide-react-native/icons/heart-pulse";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Icon,
  Text,
  useAttempt,
  useConfirm,
} from "../../../components";
import { useDashboardName } from "../../../hooks/useDashboardName";
import { useServices } from "../../../hooks/useServices";
import { selectHealthSwitch } from "../../../store/health/selectors";
import { sendToHealth } from "../../../store/health/thunks";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { space } from "../../../theme";
import type { Workout } from "../../../training/types";

/** Says whether the workout is in the health dashboard, and offers to send one that is not. */
export function HealthSyncNote({
  workout,
}: {
  workout: Workout;
}): ReactElement {
  const { t } = useTranslation("health");
  const dashboard = useDashboardName();
  const { health } = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const healthSwitch = useAppSelector(selectHealthSwitch);
  const state = workout.healthSyncState;
  const canSend =
    (state === "off" || state === "failed") && healthSwitch !== "unavailable";
  const status = state === "off" && healthSwitch === "on" ? "unsynced" : state;

  async function sendWorkout(): Promise<void> {
    if (await dispatch(sendToHealth(workout.id))) return;
    const opensSettings = await confirm({
      title: t("state.unsynced", { dashboard }),
      message: t("sendDenied", { dashboard }),
      confirmLabel: t("allow"),
    });
    if (opensSettings) await health.openSettings();
  }

  return (
    <View style={styles.block}>
      <View testID="health-sync-note" style={styles.note}>
        <Icon
          icon={HeartPulse}
          size={16}
          tone={state === "synced" ? "live" : "faint"}
        />
        <Text variant="caption" tone="muted" style={styles.words}>
          {t(`state.${status}`, { dashboard })}
        </Text>
      </View>
      {canSend && (
        <Button
          variant="soft"
          size="small"
          label={t("send", { dashboard })}
          onPress={() => void attempt(sendWorkout())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  note: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
});
