import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { alternativesTo } from "../../catalog/alternatives";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectExercises, selectProfile } from "../../store/setup/selectors";
import { space } from "../../theme";
import { Deferred } from "../Deferred";
import { EmptyState } from "../EmptyState";
import { Group } from "../Group";
import { Sheet } from "../overlays/Sheet";
import { SwitchRow } from "../Row";
import { ExerciseRow } from "./ExerciseRow";

const ROWS_ABOVE_FOLD = 8;

interface SwapSheetProps {
  /** The exercise to replace. Null hides the sheet. */
  exercise: Exercise | null;
  excludeIds?: readonly string[];
  /** Offers to make the swap a standing one. */
  canKeep?: boolean;
  /** The sheet stays until its owner hides it. */
  onPick: (exercise: Exercise, keep: boolean) => void;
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
  excludeIds,
  canKeep,
  onPick,
  onClose,
}: SwapSheetProps & { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("exercise");
  const exercises = useAppSelector(selectExercises);
  const { hasBench } = useAppSelector(selectProfile);
  const [keep, setKeep] = useState(false);
  const alternatives = alternativesTo(exercise, exercises, {
    hasBench,
    excludeIds,
  });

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
            <SwitchRow label={t("swap.keep")} value={keep} onChange={setKeep} />
          </Group>
        )
      }
    >
      <View>
        {alternatives.map((alternative, index) => (
          <Deferred key={alternative.id} enabled={index >= ROWS_ABOVE_FOLD}>
            <ExerciseRow
              exercise={alternative}
              icon={ArrowLeftRight}
              onPress={() => onPick(alternative, keep)}
            />
          </Deferred>
        ))}
        {alternatives.length === 0 && (
          <EmptyState
            title={t("swap.none")}
            message={t("swap.noneMessage")}
            style={styles.empty}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ empty: { marginHorizontal: space.gutter } });
