import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  Screen,
  SegmentedControl,
  Stat,
} from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { selectDayNote } from "../../../store/programs/days";
import { selectDayState } from "../../../store/programs/selectors";
import { useAppSelector } from "../../../store/hooks";
import { getAllSuggestions } from "../../../store/templates/preparedWorkout";
import { space } from "../../../theme";
import { hasRaisedSets } from "../../../training/templates/planNext";
import { releaseWeights } from "../../../training/templates/templates";
import type { WorkoutSource } from "../../../training/types";
import { sumBy } from "../../../utils/collections";
import { DayNotice } from "../programs/DayNotice";
import { LockedDayFooter } from "../programs/LockedDayFooter";
import { useDayOverline } from "../programs/useDayOverline";
import { PairQuestionCard } from "../repairs/PairQuestionCard";
import { FitNotice } from "./FitNotice";
import { GuidedWarmUp } from "./GuidedWarmUp";
import { PlanFooter } from "./PlanFooter";
import { PlateNotice } from "./PlateNotice";
import { PreviewActions } from "./PreviewActions";
import { PreviewList } from "./PreviewList";
import { PreviewOptions } from "./PreviewOptions";
import { PreviewSwapSheet } from "./PreviewSwapSheet";
import { useBeginWorkout } from "./useBeginWorkout";
import { usePreview } from "./usePreview";
import { WarmUp } from "./WarmUp";

export function Preview({
  route,
}: StaticScreenProps<{ source: WorkoutSource }>): ReactElement {
  const { t } = useTranslation(["common", "workouts", "fitting", "planNext"]);
  const getWorkoutName = useWorkoutName();
  const getDayOverline = useDayOverline();
  const { source } = route.params;
  const programDay = source.kind === "program" ? source : null;
  const isLocked = useAppSelector(
    (state) => programDay && selectDayState(state, programDay) === "locked",
  );
  const { shown, customTemplate, fit, swapItem, setIsRaised } =
    usePreview(source);
  const note = useAppSelector(
    (state) =>
      programDay &&
      selectDayNote(state, programDay, fit.isFitted ? fit.changes : []),
  );
  const { begin, conflictDialog } = useBeginWorkout();
  const [swapIndex, setSwapIndex] = useState<number | null>(null);

  if (!shown)
    return (
      <Screen>
        {shown === null && <EmptyState title={t("workouts:gone")} />}
      </Screen>
    );
  const { draft, previousItems, warmUpMoves, exercises, minutes } = shown;
  const { muscleGroup, items } = draft;
  const name = getWorkoutName(draft);
  const isUnsuitable = items.length === 0 && fit.changes.length > 0;
  const suggestions = getAllSuggestions(shown);

  function renderFooter(): ReactElement {
    const start = (): void => begin(draft, suggestions);
    if (programDay && isLocked) return <LockedDayFooter {...programDay} />;
    if (source.kind === "repeat" && hasRaisedSets(draft))
      return (
        <PlanFooter
          workoutId={source.workoutId}
          items={items}
          onStart={start}
        />
      );
    return (
      <Button label={t("start")} disabled={isUnsuitable} onPress={start} />
    );
  }

  function getOverline(): string | undefined {
    if (programDay) return getDayOverline(programDay);
    // A built workout's name lists all of its muscle groups.
    return source.kind === "built"
      ? undefined
      : t(`muscleGroup.${muscleGroup}`);
  }

  return (
    <Screen
      title={name}
      overline={getOverline()}
      subtitle={note ?? undefined}
      actions={
        <PreviewActions
          draft={{ name, muscleGroup, items: items.map(releaseWeights) }}
          customTemplate={customTemplate}
        />
      }
      footer={renderFooter()}
    >
      <View style={styles.stats}>
        <Stat label={t("duration")} value={t("minutes", { minutes })} />
        <Stat label={t("workouts:exercises")} value={String(items.length)} />
        <Stat
          label={t("sets")}
          value={String(sumBy(exercises, ({ sets }) => sets.length))}
        />
      </View>
      {source.kind === "repeat" && (
        <SegmentedControl
          label={t("planNext:choice.label")}
          options={[
            { value: "raise", label: t("planNext:choice.raise") },
            { value: "repeat", label: t("planNext:choice.repeat") },
          ]}
          value={previousItems ? "raise" : "repeat"}
          onChange={(choice) => setIsRaised(choice === "raise")}
        />
      )}
      {programDay && <DayNotice {...programDay} />}
      <PairQuestionCard exerciseIds={items.map((item) => item.exerciseId)} />
      <FitNotice fit={fit} />
      {isUnsuitable && (
        <EmptyState
          title={t("fitting:empty.title")}
          message={t("fitting:empty.message")}
        />
      )}
      <PlateNotice />
      {exercises[0] && (
        <>
          <PreviewList
            suggestions={exercises}
            items={items}
            previousItems={previousItems}
            onSwap={setSwapIndex}
            onReplace={swapItem}
          />
          {warmUpMoves.length > 0 ? (
            <GuidedWarmUp moves={warmUpMoves} />
          ) : (
            <WarmUp muscleGroup={muscleGroup} firstExercise={exercises[0]} />
          )}
          <PreviewOptions
            fit={fit}
            supersetMinutesSaved={shown.supersetMinutesSaved}
          />
        </>
      )}
      {swapIndex !== null && (
        <PreviewSwapSheet
          draft={draft}
          itemIndex={swapIndex}
          onSwap={(replacement) => swapItem(swapIndex, replacement)}
          onClose={() => setSwapIndex(null)}
        />
      )}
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
