import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RepsStepper, WeightStepper } from "../../../components";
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

function RepsField({ set }: { set: SetToDo }): ReactElement {
  const dispatch = useAppDispatch();
  const reps = useAppSelector((state) => selectEntry(state)?.reps ?? 0);
  const hint = useRepsHint(set);
  return (
    <RepsStepper
      size="large"
      value={reps}
      hint={hint}
      onChange={(value) => void dispatch(enterValues({ reps: value }))}
    />
  );
}

function WeightField({ set }: { set: SetToDo }): ReactElement {
  const { t } = useTranslation("sets");
  const dispatch = useAppDispatch();
  const weightKg = useAppSelector((state) => selectEntry(state)?.weightKg ?? 0);
  const { isFreeWeight, steps } = set;
  return (
    <WeightStepper
      size="large"
      value={weightKg}
      steps={steps}
      isFreeWeight={isFreeWeight}
      hint={t("perDumbbell")}
      onChange={(value) => void dispatch(enterValues({ weightKg: value }))}
    />
  );
}

/** Each field subscribes to its own value, so a rep event renders only `RepsField`. */
export function SetEntry({ set }: { set: SetToDo }): ReactElement {
  return (
    <LiftCard
      repsField={<RepsField set={set} />}
      weightField={<WeightField set={set} />}
    />
  );
}
