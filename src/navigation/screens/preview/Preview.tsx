import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { challengeDay } from "../../../catalog/workouts";
import {
  Button,
  Card,
  Deferred,
  Divider,
  EmptyState,
  Screen,
  Stat,
} from "../../../components";
import { SwapSheet } from "../../../components/exercise/SwapSheet";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { startChallenge } from "../../../store/challenge/thunks";
import { useAppSelector } from "../../../store/hooks";
import {
  selectEnrollment,
  selectExerciseOf,
  selectMinutesOf,
} from "../../../store/setup/selectors";
import { keepSwap } from "../../../store/setup/thunks";
import { space } from "../../../theme";
import { dayState } from "../../../training/challenge";
import { allowsStandingSwap } from "../../../training/templates";
import type { WorkoutSource } from "../../../training/types";
import { sumBy } from "../../../utils/collections";
import { DayNotice } from "../challenge/DayNotice";
import { useDayOverline } from "../challenge/useDayOverline";
import { PreviewActions } from "./PreviewActions";
import { PreviewRow } from "./PreviewRow";
import { useBeginWorkout } from "./useBeginWorkout";
import { usePreview } from "./usePreview";
import { WarmUp } from "./WarmUp";

const ROWS_ABOVE_FOLD = 4;

export function Preview({
  route,
}: StaticScreenProps<{ source: WorkoutSource }>): ReactElement {
  const { t } = useTranslation(["common", "workouts", "challenge"]);
  const write = useWrite();
  const nameOf = useWorkoutName();
  const overlineOf = useDayOverline();
  const { language } = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const minutesOf = useAppSelector(selectMinutesOf);
  const enrollment = useAppSelector(selectEnrollment);
  const { shown, ownTemplate, swap } = usePreview(route.params.source);
  const { begin, conflictDialog } = useBeginWorkout();
  const [swapping, setSwapping] = useState<{
    index: number;
    exerciseId: string;
  } | null>(null);

  if (!shown)
    return (
      <Screen>
        {shown === null && <EmptyState title={t("workouts:gone")} />}
      </Screen>
    );
  const { outline, suggestions } = shown;
  const { challengeDay: day, muscleGroup, items } = outline;
  const isLocked = day !== null && dayState(enrollment, day) === "locked";
  const name = nameOf(outline);

  async function pickSwap(replacementId: string, keep: boolean): Promise<void> {
    if (!swapping) return;
    if (keep && !(await write(keepSwap(swapping.exerciseId, replacementId))))
      return;
    swap(swapping.index, replacementId);
    setSwapping(null);
  }

  return (
    <Screen
      title={name}
      overline={
        day === null ? t(`muscleGroup.${muscleGroup}`) : overlineOf(day)
      }
      subtitle={day === null ? undefined : challengeDay(day).note[language]}
      actions={
        <PreviewActions
          draft={{ name, muscleGroup, items }}
          ownTemplate={ownTemplate}
        />
      }
      footer={
        isLocked ? (
          <>
            <DayNotice day={day} />
            {day === 1 && (
              <Button
                label={t("challenge:start")}
                onPress={() => void write(startChallenge())}
              />
            )}
          </>
        ) : (
          <Button
            label={t("start")}
            onPress={() => begin(outline, suggestions)}
          />
        )
      }
    >
      <View style={styles.stats}>
        <Stat
          label={t("duration")}
          value={t("minutes", { minutes: minutesOf(items) })}
        />
        <Stat label={t("workouts:exercises")} value={String(items.length)} />
        <Stat
          label={t("sets")}
          value={String(sumBy(items, (item) => item.targetSets))}
        />
      </View>
      {day !== null && !isLocked && <DayNotice day={day} />}
      {suggestions[0] && (
        <>
          <WarmUp
            muscleGroup={muscleGroup}
            firstWeightKg={suggestions[0].weightKg}
          />
          <Card padded={false}>
            {suggestions.map((suggestion, index) => (
              <Deferred key={index} enabled={index >= ROWS_ABOVE_FOLD}>
                {index > 0 && <Divider inset={84} />}
                <PreviewRow
                  exercise={exerciseOf(suggestion.exerciseId)}
                  suggestion={suggestion}
                  onSwap={() =>
                    setSwapping({ index, exerciseId: suggestion.exerciseId })
                  }
                />
              </Deferred>
            ))}
          </Card>
        </>
      )}
      <SwapSheet
        canKeep={allowsStandingSwap(suggestions[swapping?.index ?? 0]?.advice)}
        exercise={swapping && exerciseOf(swapping.exerciseId)}
        excludeIds={items.map((item) => item.exerciseId)}
        onPick={({ id }, keep) => void pickSwap(id, keep)}
        onClose={() => setSwapping(null)}
      />
      {conflictDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xxl,
    rowGap: space.sm,
  },
});
