import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findAlternatives } from "../../catalog/alternatives";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectCanDoExercise } from "../../store/profile/equipment";
import { selectExercises } from "../../store/profile/selectors";
import { space } from "../../theme";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Group } from "../Group";
import { Sheet } from "../overlays/Sheet";
import { SwitchRow } from "../Row";
import { ExerciseRow } from "./ExerciseRow";

interface SwapSheetProps {
  /** The exercise to replace. Null hides the sheet. */
  exercise: Exercise | null;
  /** What the workout had before any swap. It is offered first, and a saved swap replaces it. */
  original?: Exercise;
  excludeIds?: readonly string[];
  /** Offers to save the swap. */
  canKeep?: boolean;
  /** The sheet stays until its owner hides it. */
  onPick: (exercise: Exercise, keep: boolean) => void;
  /** Offers "It hurt" as the reason to swap. */
  onPain?: () => void;
  onClose: () => void;
}

export function SwapSheet({ exercise, ...rest }: SwapSheetProps): ReactNode {
  return (
    exercise && (
      <OpenSwapSheet key={exercise.id} exercise={exercise} {...rest} />
    )
  );
}

function OpenSwapSheet({
  exercise,
  original = exercise,
  excludeIds = [],
  canKeep,
  onPick,
  onPain,
  onClose,
}: SwapSheetProps & { exercise: Exercise }): ReactElement {
  const { t } = useTranslation(["exercise", "workouts", "effort"]);
  const exercises = useAppSelector(selectExercises);
  const canDo = useAppSelector(selectCanDoExercise);
  const [keep, setKeep] = useState(false);
  const [onlyFitting, setOnlyFitting] = useState(true);
  const isSwapped = original.id !== exercise.id;
  const others = findAlternatives(exercise, exercises, [
    ...excludeIds,
    original.id,
  ]);
  const hasUnfitting = !others.every(canDo);
  const alternatives = [
    ...(isSwapped && !excludeIds.includes(original.id) ? [original] : []),
    ...(onlyFitting ? others.filter(canDo) : others),
  ];

  return (
    <Sheet
      title={t("swap.title", { name: exercise.name })}
      subtitle={t("swap.subtitle")}
      padded={false}
      testID="swap-sheet"
      onClose={onClose}
      footer={
        canKeep &&
        alternatives.length > 0 && (
          <Group>
            <SwitchRow
              label={t("swap.keep")}
              hint={
                isSwapped
                  ? t("workouts:swaps.insteadOf", { name: original.name })
                  : undefined
              }
              value={keep}
              onChange={setKeep}
            />
          </Group>
        )
      }
    >
      <View>
        <View style={styles.chips}>
          {hasUnfitting && (
            <Chip
              role="checkbox"
              label={t("filter.onlyFitting")}
              icon={onlyFitting ? Check : Dumbbell}
              selected={onlyFitting}
              onPress={() => setOnlyFitting(!onlyFitting)}
            />
          )}
          {onPain && (
            <Chip
              role="button"
              label={t("effort:pain.action")}
              icon={Ban}
              onPress={onPain}
            />
          )}
        </View>
        {alternatives.map((alternative) => (
          <ExerciseRow
            key={alternative.id}
            exercise={alternative}
            icon={ArrowLeftRight}
            onPress={() => onPick(alternative, keep)}
          />
        ))}
        {alternatives.length === 0 && (
          <EmptyState
            title={t("swap.none")}
            message={t(hasUnfitting ? "swap.noneFits" : "swap.noneMessage")}
            style={styles.empty}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
  },
  empty: { marginHorizontal: space.gutter },
});
