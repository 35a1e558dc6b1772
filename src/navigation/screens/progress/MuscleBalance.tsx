import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Chip, ChipRow, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useExerciseActivityQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { radius, space, useTheme } from "../../../theme";
import {
  countRegionSets,
  WEEKLY_SET_GUIDE,
  type ExerciseActivity,
  type RegionSetCount,
} from "../../../training/history/balance";
import { getPeriodRange } from "../../../training/history/recap";
import {
  countElapsedWeeks,
  getWeekBars,
  type DateRange,
} from "../../../training/history/trends";
import { ReadFailure } from "./ReadFailure";
import { RegionFigure } from "./RegionFigure";
import { Section } from "./Section";

const SEGMENTS = Array.from({ length: WEEKLY_SET_GUIDE }, (_, index) => index);

/** One segment for each set of the guide. */
function RegionBar({ region, setCount }: RegionSetCount): ReactElement {
  const { t } = useTranslation(["balance", "common"]);
  const { colors } = useTheme();
  const format = useFormat();
  const filledCount = Math.round(setCount);
  const meetsGuide = filledCount >= WEEKLY_SET_GUIDE;
  const fillColor = meetsGuide ? colors.musclePrimary : colors.muscleSecondary;
  return (
    <View accessible testID={`sets-${region}`} style={styles.region}>
      <View style={styles.line}>
        <Text variant="labelSmall">{t(`common:muscleGroup.${region}`)}</Text>
        <Text variant="caption" tone={meetsGuide ? "ink" : "muted"}>
          {t("ofGuide", {
            sets: format.number(setCount, 1),
            guide: WEEKLY_SET_GUIDE,
          })}
        </Text>
      </View>
      <View style={styles.segments}>
        {SEGMENTS.map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor: index < filledCount ? fillColor : colors.soft,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

interface MuscleBalanceProps {
  /** Within `dateRange`. */
  activity: readonly ExerciseActivity[];
  dateRange: DateRange;
  /** From the journal's first workout to its latest. */
  trained: DateRange;
}

/** Sets per muscle group against the weekly guide, in this week or on average. */
export function MuscleBalance({
  activity,
  dateRange,
  trained,
}: MuscleBalanceProps): ReactElement {
  const { t } = useTranslation(["balance", "charts", "recap"]);
  const { weekStart } = useServices().device;
  const getExercise = useAppSelector(selectExerciseGetter);
  const today = useToday();
  const weekQuery = useExerciseActivityQuery(
    getPeriodRange("week", today, weekStart),
  );
  const weekActivity = weekQuery.data ?? [];
  const [choseWeek, setChoseWeek] = useState<boolean>();
  const showsWeek =
    choseWeek ?? weekActivity.some(({ setCount }) => setCount > 0);
  const weekCount = countElapsedWeeks(
    getWeekBars(dateRange, weekStart),
    trained,
    today,
  );
  const setCounts = showsWeek
    ? countRegionSets(weekActivity, getExercise)
    : countRegionSets(activity, getExercise, weekCount);

  return (
    <Section title={t("title")}>
      <ReadFailure of={weekQuery} />
      <Card testID="muscle-balance" style={styles.card}>
        <ChipRow wrap>
          <Chip
            label={t("recap:current.week")}
            selected={showsWeek}
            onPress={() => setChoseWeek(true)}
          />
          <Chip
            label={t("charts:weeklyAverage")}
            selected={!showsWeek}
            onPress={() => setChoseWeek(false)}
          />
        </ChipRow>
        <RegionFigure
          setCounts={setCounts}
          fullSetCount={WEEKLY_SET_GUIDE}
          width={210}
        />
        {setCounts.map((entry) => (
          <RegionBar key={entry.region} {...entry} />
        ))}
        <Text variant="caption" tone="muted">
          {t("guide", { guide: WEEKLY_SET_GUIDE })}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
  region: { gap: space.xs },
  line: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
  segments: { flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 8, borderRadius: radius.round },
});
