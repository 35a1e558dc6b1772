import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Badge, Card, Divider, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import {
  compareSets,
  findComparisonSession,
  type Change,
} from "../../../training/history/comparison";
import type {
  ExerciseSession,
  LoggedSet,
  SetKind,
} from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { ChangeBadge } from "../progress/ChangeBadge";
import { Section } from "../progress/Section";
import { useLastPresent } from "./useLastPresent";

function ChangeVerdict({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation(["summary", "common"]);
  const format = useFormat();
  if (change.difference === 0) return <Badge label={t("same")} />;
  const formatters: Record<Change["quantity"], (value: number) => string> = {
    weight: format.weight,
    reps: (reps) => format.measure({ metric: "reps", reps }),
    seconds: (seconds) => format.measure({ metric: "duration", seconds }),
    sets: (count) => t("common:setCount", { count }),
  };
  return (
    <ChangeBadge
      by={change.difference}
      isImprovement={change.isImprovement}
      write={formatters[change.quantity]}
    />
  );
}

interface ExerciseComparisonProps {
  exercise: Exercise;
  sets: readonly LoggedSet[];
  /** The exercise's sessions before this workout, the latest first. */
  sessions: readonly ExerciseSession[];
  /** The trainer planned less on purpose, so no change is shown. */
  isEasyDay: boolean;
}

function ExerciseComparison({
  exercise,
  sets,
  sessions,
  isEasyDay,
}: ExerciseComparisonProps): ReactElement {
  const { t } = useTranslation(["summary", "sets"]);
  const format = useFormat();
  const { loadType } = exercise;
  const setsByKind = groupBy(sets, (set) => set.kind);
  const workingSets = setsByKind.get("working");
  const previous = findComparisonSession(sessions);

  function renderVerdict(currentSets: LoggedSet[]): ReactElement {
    if (!previous) return <Badge label={t("firstTime")} />;
    if (isEasyDay) return <Badge label={t("easyDay")} />;
    return (
      <ChangeVerdict
        change={compareSets(previous.sets, currentSets, loadType)}
      />
    );
  }

  /** A session before an easy day was not "last time", so it gets its date. */
  function formatSession(session: ExerciseSession): string {
    const text = format.sets(session.sets, loadType);
    return session === sessions[0]
      ? t("lastTime", { sets: text })
      : t("labeledSets", {
          label: format.day(session.localDay, "short"),
          sets: text,
        });
  }

  function renderCaption(kind: SetKind): ReactNode {
    const kindSets = setsByKind.get(kind);
    return (
      kindSets && (
        <Text variant="caption" tone="muted">
          {t("labeledSets", {
            label: t(`sets:kind.${kind}`),
            sets: format.sets(kindSets, loadType),
          })}
        </Text>
      )
    );
  }

  return (
    <View accessible testID="exercise-comparison" style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <View style={styles.details}>
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
        {exercise.perSide && (
          <Text variant="caption" tone="muted">
            {exercise.metric === "reps"
              ? t("sets:repsPerSide")
              : t("sets:timePerSide")}
          </Text>
        )}
        {renderCaption("warmup")}
        {workingSets && (
          <View style={styles.line}>
            <Text variant="bodySmall" style={styles.sets}>
              {format.sets(workingSets, loadType)}
            </Text>
            {renderVerdict(workingSets)}
          </View>
        )}
        {renderCaption("drop")}
        {previous && (
          <Text variant="caption" tone="muted">
            {formatSession(previous)}
          </Text>
        )}
      </View>
    </View>
  );
}

interface AgainstLastTimeProps {
  sets: readonly LoggedSet[];
  /** Each exercise's sessions before this workout, the latest first. */
  earlier: Record<string, ExerciseSession[]>;
}

export function AgainstLastTime({
  sets,
  earlier,
}: AgainstLastTimeProps): ReactElement {
  const { t } = useTranslation(["summary", "workouts"]);
  const getExercise = useAppSelector(selectExerciseGetter);
  const items =
    useLastPresent(useAppSelector(selectActiveWorkout))?.plan.items ?? [];
  const isEasyDay = items.some(({ reasonCode }) => reasonCode === "easy_day");
  const hasEarlier = sets.some((set) => earlier[set.exerciseId]?.length);
  return (
    <Section title={t(hasEarlier ? "againstLast" : "workouts:exercises")}>
      <Card padded={false}>
        {[...groupBy(sets, (set) => set.exerciseId)].map(
          ([exerciseId, exerciseSets], index) => (
            <View key={exerciseId}>
              {index > 0 && <Divider inset={space.md} />}
              <ExerciseComparison
                exercise={getExercise(exerciseId)}
                sets={exerciseSets}
                sessions={earlier[exerciseId] ?? []}
                isEasyDay={isEasyDay}
              />
            </View>
          ),
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  details: { flex: 1, gap: space.xxs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  sets: { flexGrow: 1, flexShrink: 1 },
});
