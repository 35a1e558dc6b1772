import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Hideable, RepsStepper, WeightStepper } from "../../../components";
import { LiftCard } from "../../../components/workout/LiftFields";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  selectCountingTally,
  selectEntry,
  type SetToDo,
} from "../../../store/workout/selectors";
import { enterValues } from "../../../store/workout/setThunks";

/** A sensor count starts at 0, so the hint then shows the target. */
function useRepsHint({ exercise, item }: SetToDo): string | undefined {
  const { t } = useTranslation(["sensorStatus", "sets"]);
  const sensedCount = useAppSelector(
    (state) => selectCountingTally(state)?.counted,
  );
  const target = item.targetReps;
  if (sensedCount === undefined)
    return exercise.perSide ? t("sets:perSide") : undefined;
  return exercise.perSide
    ? t("repsHint.perSide", { target, total: sensedCount })
    : t("repsHint.bothSides", { target });
}

interface FieldProps {
  set: SetToDo;
  value: number;
}

function RepsField({ set, value }: FieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const hint = useRepsHint(set);
  return (
    <RepsStepper
      size="large"
      inputKey={set.slot}
      value={value}
      hint={hint}
      onChange={(reps) => void dispatch(enterValues({ reps }))}
    />
  );
}

function WeightField({ set, value }: FieldProps): ReactElement {
  const { t } = useTranslation("sets");
  const dispatch = useAppDispatch();
  const { isFreeWeight, steps } = set;
  return (
    <WeightStepper
      size="large"
      inputKey={set.slot}
      value={value}
      steps={steps}
      isFreeWeight={isFreeWeight}
      hint={t("perDumbbell")}
      onChange={(weightKg) => void dispatch(enterValues({ weightKg }))}
    />
  );
}

interface SetEntryProps {
  set: SetToDo;
  isVisible: boolean;
}

export function SetEntry({ set, isVisible }: SetEntryProps): ReactElement {
  // Selected outside `Hideable`, so that hidden fields update in the background.
  const reps = useAppSelector((state) => selectEntry(state)?.reps ?? 0);
  const weightKg = useAppSelector((state) => selectEntry(state)?.weightKg ?? 0);
  return (
    <Hideable isVisible={isVisible}>
      <LiftCard
        repsField={<RepsField set={set} value={reps} />}
        weightField={<WeightField set={set} value={weightKg} />}
      />
    </Hideable>
  );
}
