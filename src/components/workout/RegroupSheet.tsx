import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Merge from "lucide-react-native/icons/merge";
import Search from "lucide-react-native/icons/search";
import Split from "lucide-react-native/icons/split";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../catalog/types";
import { useFormat } from "../../hooks/useFormat";
import { useToast } from "../../hooks/useToast";
import { useAppSelector } from "../../store/hooks";
import { selectExerciseGetter } from "../../store/profile/selectors";
import {
  canMoveSet,
  getJoinedSet,
  type Regrouping,
} from "../../training/history/regroupSets";
import type { LoggedSet } from "../../training/types";
import { preventLineBreaks } from "../../utils/text";
import { Button } from "../Button";
import { CountStepper } from "../CountStepper";
import { ExercisePickerSheet } from "../exercise/ExercisePickerSheet";
import { Group } from "../Group";
import { Sheet } from "../overlays/Sheet";
import { Row } from "../Row";

export interface RegroupOptions {
  /** The workout's sets, in order. */
  sets: readonly LoggedSet[];
  /** The workout's exercises, which are offered first for a move. */
  exerciseIds: readonly string[];
  onRegroup: (setId: string, regrouping: Regrouping) => Promise<unknown>;
}

interface SplitSheetProps {
  set: LoggedSet;
  onPick: (regrouping: Regrouping) => void;
  onClose: () => void;
}

function useSetDescriber(): (set: LoggedSet) => string {
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  return (set) => {
    const { name, loadType } = getExercise(set.exerciseId);
    return `${name} · ${preventLineBreaks(format.set(set, loadType))}`;
  };
}

function SplitSheet({ set, onPick, onClose }: SplitSheetProps): ReactElement {
  const { t } = useTranslation("regroup");
  const describeSet = useSetDescriber();
  const [firstReps, setFirstReps] = useState(Math.ceil(set.reps / 2));
  return (
    <Sheet
      title={t("split.title")}
      subtitle={describeSet(set)}
      onClose={onClose}
      footer={
        <Button
          label={t("split.confirm", {
            first: firstReps,
            second: set.reps - firstReps,
          })}
          onPress={() => onPick({ type: "split", firstReps })}
        />
      }
    >
      <CountStepper
        label={t("split.firstReps")}
        range={{ min: 1, max: set.reps - 1 }}
        value={firstReps}
        onChange={setFirstReps}
      />
    </Sheet>
  );
}

/** Offers to join `set` to the previous one, split it, or move it to another exercise. */
export function RegroupSheet({
  sets,
  exerciseIds,
  ...props
}: SplitSheetProps & Omit<RegroupOptions, "onRegroup">): ReactElement {
  const { set, onPick, onClose } = props;
  const { t } = useTranslation("regroup");
  const toast = useToast();
  const describeSet = useSetDescriber();
  const getExercise = useAppSelector(selectExerciseGetter);
  const [childSheet, setChildSheet] = useState<"split" | "picker" | null>(null);
  const joinedSet = getJoinedSet(sets, set, getExercise);
  const canSplit = set.reps > 1;
  const moveTargets = [...new Set(exerciseIds)]
    .filter((id) => id !== set.exerciseId)
    .map(getExercise)
    .filter((exercise) => canMoveSet(set, exercise));

  function moveToExercise(exercise: Exercise): void {
    if (canMoveSet(set, exercise))
      onPick({ type: "move", exerciseId: exercise.id });
    else
      toast(t(`move.otherMetric.${exercise.metric}`, { name: exercise.name }));
  }

  return (
    <Sheet title={t("title")} subtitle={describeSet(set)} onClose={onClose}>
      {(joinedSet || canSplit) && (
        <Group>
          {joinedSet && (
            <Row
              icon={Merge}
              label={t("join.title")}
              hint={t("join.result", { set: describeSet(joinedSet) })}
              trailing={false}
              onPress={() => onPick({ type: "join" })}
            />
          )}
          {canSplit && (
            <Row
              icon={Split}
              label={t("split.title")}
              onPress={() => setChildSheet("split")}
            />
          )}
        </Group>
      )}
      <Group title={t("move.title")}>
        {moveTargets.map((exercise) => (
          <Row
            key={exercise.id}
            label={exercise.name}
            icon={CornerDownRight}
            trailing={false}
            onPress={() => moveToExercise(exercise)}
          />
        ))}
        <Row
          icon={Search}
          label={t("move.other")}
          onPress={() => setChildSheet("picker")}
        />
      </Group>
      {childSheet === "split" && (
        <SplitSheet {...props} onClose={() => setChildSheet(null)} />
      )}
      <ExercisePickerSheet
        visible={childSheet === "picker"}
        title={t("move.title")}
        onPick={moveToExercise}
        onClose={() => setChildSheet(null)}
      />
    </Sheet>
  );
}
