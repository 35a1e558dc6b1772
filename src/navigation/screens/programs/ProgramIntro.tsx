import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CatalogProgram } from "../../../catalog/programs";
import { Card, Stat, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { useMinuteRange } from "./useMinuteRange";

/** What a program is and what it asks, for someone who is not in it. */
export function ProgramIntro({
  program,
}: {
  program: CatalogProgram;
}): ReactElement {
  const { t } = useTranslation("programs");
  const { language } = useFormat();
  const minuteRange = useMinuteRange(program.id) ?? "";
  return (
    <View style={styles.intro}>
      <Text variant="overline" tone="muted">
        {program.name[language]}
      </Text>
      <Text role="heading" variant="headlineSmall">
        {program.headline[language]}
      </Text>
      <Text tone="muted">{program.about[language]}</Text>
      <Card style={styles.stats}>
        <Stat
          align="center"
          label={t("weeks")}
          value={String(program.weeks.length)}
        />
        <Stat
          align="center"
          label={t("workouts")}
          value={String(program.days.length)}
        />
        <Stat align="center" label={t("minutesEach")} value={minuteRange} />
      </Card>
      <Text variant="bodySmall" tone="muted">
        {program.needs[language]}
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
