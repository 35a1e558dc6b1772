import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Group, Row, Text } from "../../../components";
import { MuscleFigure } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { radius, space, useTheme } from "../../../theme";
import {
  REGION_MUSCLES,
  regionLoads,
  type ExerciseActivity,
} from "../../../training/balance";
import { addDays } from "../../../training/dates";
import type { LocalDay } from "../../../training/types";
import { Section } from "./Section";

/** A longer gap is shown as a date instead of a number of days. */
const MAX_RELATIVE_DAYS = 60;

interface MuscleBalanceProps {
  activity: readonly ExerciseActivity[];
  /** The day of the journal's first workout. */
  firstDay: LocalDay;
}

export function MuscleBalance({
  activity,
  firstDay,
}: MuscleBalanceProps): ReactElement {
  const { t } = useTranslation(["charts", "common"]);
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const getExercise = useAppSelector(selectExerciseOf);
  const loads = regionLoads(activity, getExercise, { firstDay, today });
  const maxSetCount = Math.max(1, ...loads.map(({ setCount }) => setCount));
  const intensity = Object.fromEntries(
    loads.flatMap(({ region, setCount }) =>
      REGION_MUSCLES[region].map((muscle) => [muscle, setCount / maxSetCount]),
    ),
  );
  const neglected = loads.filter((load) => load.neglected);

  function formatLastTrained(daysSince: number | null): string {
    if (daysSince === null) return t("never");
    return daysSince > MAX_RELATIVE_DAYS
      ? t("lastTrainedOn", { day: format.day(addDays(today, -daysSince)) })
      : t("daysAgo", { count: daysSince });
  }

  return (
    <>
      <Section title={t("setsPerGroup")}>
        <Card testID="muscle-balance" style={styles.card}>
          <View style={styles.figure}>
            <MuscleFigure intensity={intensity} width={250} />
          </View>
          {loads.map(({ region, setCount }) => (
            <View key={region} style={styles.load}>
              <View accessible style={styles.line}>
                <Text variant="labelSmall">
                  {t(`common:muscleGroup.${region}`)}
                </Text>
                <Text variant="caption" tone="muted">
                  {format.number(setCount)}
                </Text>
              </View>
              <View style={[styles.bar, { backgroundColor: colors.soft }]}>
                <View
                  style={[
                    styles.bar,
                    {
                      width: `${(100 * setCount) / maxSetCount}%`,
                      backgroundColor: colors.musclePrimary,
                    },
                  ]}
                />
              </View>
            </View>
          ))}
        </Card>
      </Section>
      {neglected.length > 0 && (
        <Section title={t("neglected")}>
          <Group>
            {neglected.map(({ region, daysSince }) => (
              <Row
                key={region}
                testID="neglected-group"
                label={t(`common:muscleGroup.${region}`)}
                hint={formatLastTrained(daysSince)}
                onPress={() =>
                  navigation.navigate("MuscleGroups", { group: region })
                }
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingHorizontal: space.gutter },
  figure: { alignItems: "center" },
  bar: { height: 6, borderRadius: radius.round },
  load: { gap: space.xs },
  line: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
