import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Text } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useLatestWorkoutQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectNotifications } from "../../../store/reminders/slice";
import { requestNotifications } from "../../../store/reminders/thunks";
import { selectSchedule } from "../../../store/schedule/selectors";
import { updateSchedule } from "../../../store/schedule/thunks";
import { selectHasActiveWorkout } from "../../../store/workout/selectors";
import { radius, space } from "../../../theme";

/** Explains notifications to someone who has begun to train, until they answer. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation("reminders");
  const write = useWrite();
  const { hasPermission } = useAppSelector(selectNotifications);
  const { hasAnsweredOffer } = useAppSelector(selectSchedule);
  const hasActiveWorkout = useAppSelector(selectHasActiveWorkout);
  const { data: latestWorkout } = useLatestWorkoutQuery();
  const hasTrained = hasActiveWorkout || Boolean(latestWorkout);
  if (!hasTrained || hasPermission !== false || hasAnsweredOffer) return null;
  return (
    <Card testID="notification-offer" style={styles.card}>
      <Text variant="labelSmall">{t("offer.title")}</Text>
      <Text variant="bodySmall" tone="muted">
        {t("offer.message")}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="soft"
          size="small"
          label={t("offer.accept")}
          onPress={() => void write(requestNotifications())}
        />
        <Button
          variant="plain"
          size="small"
          label={t("permission.notNow")}
          onPress={() => void write(updateSchedule({ hasAnsweredOffer: true }))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, borderRadius: radius.listCard },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    marginTop: space.sm,
  },
});
