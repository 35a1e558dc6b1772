import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider, Icon, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import {
  findMainLift,
  type ExerciseActivity,
} from "../../../training/history/balance";
import type { DateRange } from "../../../training/history/trends";
import { ChartExerciseSheet } from "./ChartExerciseSheet";
import { ExerciseChart } from "./ExerciseChart";
import { Section } from "./Section";

interface StrengthChartProps {
  activity: readonly ExerciseActivity[];
  dateRange: DateRange;
}

/** The chart of one exercise, chosen from those in the journal. */
export function StrengthChart({
  activity,
  dateRange,
}: StrengthChartProps): ReactNode {
  const { t } = useTranslation("charts");
  const getExercise = useAppSelector(selectExerciseGetter);
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const shown =
    activity.find(({ exerciseId }) => exerciseId === chosenId) ??
    findMainLift(activity, getExercise);
  if (!shown) return null;
  const exercise = getExercise(shown.exerciseId);

  return (
    <Section title={t("strength")}>
      <Card style={styles.card}>
        <Touchable
          testID="chart-exercise"
          accessibilityHint={t("chooseExercise")}
          onPress={() => setIsChoosing(true)}
          style={styles.chooser}
        >
          <ExerciseThumbnail exercise={exercise} size={44} />
          <Text
            variant="label"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.name}
          >
            {exercise.name}
          </Text>
          <Icon icon={ChevronsUpDown} tone="muted" size={18} />
        </Touchable>
        <Divider />
        <ExerciseChart exerciseId={exercise.id} dateRange={dateRange} />
      </Card>
      {isChoosing && (
        <ChartExerciseSheet
          activity={activity}
          selectedId={exercise.id}
          onSelect={setChosenId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
  chooser: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginBottom: space.xs,
  },
  name: { flex: 1 },
});
