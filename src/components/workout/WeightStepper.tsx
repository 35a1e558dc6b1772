import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExerciseMetadata } from "../../catalog/types";
import { useFormat } from "../../hooks/useFormat";
import { useAppSelector } from "../../store/hooks";
import { selectDial, selectProfile } from "../../store/profile/selectors";
import {
  constrainWeight,
  getWeightSteps,
} from "../../training/equipment/loads";
import {
  getStepAbove,
  getStepBelow,
  toKg,
} from "../../training/equipment/weights";
import { Stepper, type StepperProps } from "../Stepper";

interface WeightStepperProps extends Partial<StepperProps> {
  exercise: ExerciseMetadata;
  /** In kilograms, as are the values that it reports. */
  value: number;
  /** Replaces `constrainWeight` for typed weights. */
  snap?: (typedKg: number) => number;
}

/** Steps through the weights that the exercise's load type allows, in the user's units. */
export function WeightStepper({
  exercise,
  value,
  snap,
  ...rest
}: WeightStepperProps): ReactElement {
  const { t } = useTranslation(["common", "sets"]);
  const format = useFormat();
  const dial = useAppSelector(selectDial);
  const { dumbbellCount } = useAppSelector(selectProfile);
  const steps = getWeightSteps(value, exercise, dial, format.units);
  const labels =
    exercise.loadType === "assisted"
      ? { label: t("sets:assistance") }
      : {
          label: t("weight"),
          decreaseLabel: t("stepper.lighter"),
          increaseLabel: t("stepper.heavier"),
        };

  function getHint(): string | undefined {
    if (value === 0) return t("bodyweight");
    if (exercise.loadType === "bodyweight") return t("sets:added");
    const usesPair = exercise.dumbbells === 2 && dumbbellCount === 2;
    return usesPair ? t("sets:perDumbbell") : undefined;
  }

  function snapTypedWeight(typed: number): number {
    const typedKg = toKg(typed, format.units);
    return snap ? snap(typedKg) : constrainWeight(typedKg, exercise, dial);
  }

  return (
    <Stepper
      {...labels}
      unit={value === 0 ? undefined : format.units}
      hint={getHint()}
      value={value}
      text={format.weightValue(value)}
      below={getStepBelow(value, steps)}
      above={getStepAbove(value, steps)}
      fromTyped={snapTypedWeight}
      {...rest}
    />
  );
}
