import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Group, Row, Text } from "../../../components";
import { ExerciseLabel } from "../../../components/exercise/ExerciseLabel";
import type { RecapReport } from "../../../db/history/recaps";
import type { DatedRecord } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { MINIMAL_FONT_SCALE, space } from "../../../theme";
import type { LiftChange } from "../../../training/history/liftTrend";
import { preventLineBreaks } from "../../../utils/text";
import { Section } from "../progress/Section";
import { formatLiftChange } from "../progress/wording";
import { RecordStar } from "../records/RecordStar";
import { formatRecord } from "../records/recordWords";

const COLLAPSED_RECORD_COUNT = 4;

/** The period's biggest gain and its records, the latest first. Each opens its exercise's history. */
export function RecapHighlights({
  report: { biggestGain, records },
}: {
  report: RecapReport;
}): ReactElement {
  const { t } = useTranslation(["recap", "records", "strength"]);
  const format = useFormat();
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const [showsAll, setShowsAll] = useState(false);
  const isCollapsed = !showsAll && records.length > COLLAPSED_RECORD_COUNT + 1;

  function renderGain(gain: LiftChange): ReactElement {
    const { exerciseId } = gain;
    const exercise = getExercise(exerciseId);
    return (
      <Card
        testID="biggest-gain"
        onPress={() => navigation.navigate("ExerciseHistory", { exerciseId })}
        style={styles.gain}
      >
        <ExerciseLabel
          exercise={exercise}
          caption={formatLiftChange(gain, exercise.loadType, format)}
        />
        <Text
          variant="heading"
          tone="live"
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {format.percentChange(gain.change)}
        </Text>
      </Card>
    );
  }

  function renderRecord(record: DatedRecord): ReactElement {
    const { exerciseId, workoutId, localDay } = record;
    const { name, loadType } = getExercise(exerciseId);
    return (
      <Row
        key={`${workoutId} ${exerciseId}`}
        testID="recap-record"
        label={name}
        hint={`${formatRecord(record, loadType, format)} · ${preventLineBreaks(format.day(localDay, "short"))}`}
        trailing={<RecordStar size={18} />}
        onPress={() => navigation.navigate("ExerciseHistory", { exerciseId })}
      />
    );
  }

  return (
    <>
      {biggestGain && (
        <Section title={t("biggestGain")}>{renderGain(biggestGain)}</Section>
      )}
      {records.length > 0 && (
        <Section title={t("records:count", { count: records.length })}>
          <Group>
            {records
              .slice(isCollapsed ? -COLLAPSED_RECORD_COUNT : 0)
              .reverse()
              .map(renderRecord)}
          </Group>
          {isCollapsed && (
            <Button
              variant="plain"
              size="small"
              label={t("strength:showAll", { total: records.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gain: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
});
