import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CHALLENGE_DAYS } from "../../../catalog/workouts";
import { Card, Stat, Text } from "../../../components";
import { selectDayMinutes } from "../../../store/challenge/selectors";
import { useAppSelector } from "../../../store/hooks";
import { space } from "../../../theme";
import { CHALLENGE_LENGTH, weekOf } from "../../../training/challenge";

/** What the challenge is and what it asks, for someone who is not in it. */
export function ChallengeIntro(): ReactElement {
  const { t } = useTranslation("challenge");
  const minuteRange = useAppSelector((state) => {
    const minutes = CHALLENGE_DAYS.map(({ day }) =>
      selectDayMinutes(state, day),
    );
    return `${Math.min(...minutes)}–${Math.max(...minutes)}`;
  });
  return (
    <View style={styles.intro}>
      <Text variant="overline" tone="muted">
        {t("title")}
      </Text>
      <Text role="heading" variant="headlineSmall">
        {t("headline")}
      </Text>
      <Text tone="muted">{t("about")}</Text>
      <Card style={styles.stats}>
        <Stat
          align="center"
          label={t("weeks")}
          value={String(weekOf(CHALLENGE_LENGTH))}
        />
        <Stat
          align="center"
          label={t("workouts")}
          value={String(CHALLENGE_LENGTH)}
        />
        <Stat align="center" label={t("minutesEach")} value={minuteRange} />
      </Card>
      <Text variant="bodySmall" tone="muted">
        {t("needs")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: space.sm,
  },
});
