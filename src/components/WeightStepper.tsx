import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../hooks/useFormat";
import { getPlateSteps } from "../training/freeWeights";
import type { DialSteps } from "../training/types";
import {
  constrainWeight,
  stepAbove,
  stepBelow,
  toKg,
} from "../training/weights";
import { Stepper, type StepperProps } from "./Stepper";

interface WeightStepperProps extends Partial<StepperProps> {
  /** In kilograms, as are the values that it reports. */
  value: number;
  steps: DialSteps;
  /** Steps by plate increments instead of `steps`, without snapping or the `hint`. */
  isFreeWeight?: boolean;
  /** Replaces snapping to the nearest step. */
  snap?: (typedKg: number) => number;
}

/** Steps along a dial, in the user's units. */
export function WeightStepper({
  value,
  steps,
  isFreeWeight = false,
  snap,
  hint,
  ...rest
}: WeightStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const buttonSteps = isFreeWeight ? getPlateSteps(value, format.units) : steps;
  const weightHint = isFreeWeight ? undefined : hint;

  function snapTypedWeight(typed: number): number {
    const typedKg = toKg(typed, format.units);
    return snap ? snap(typedKg) : constrainWeight(typedKg, steps, isFreeWeight);
  }

  return (
    <Stepper
      label={t("weight")}
      unit={value === 0 ? undefined : format.units}
      hint={value === 0 ? t("bodyweight") : weightHint}
      decreaseLabel={t("stepper.lighter")}
      increaseLabel={t("stepper.heavier")}
      value={value}
      text={format.weightValue(value)}
      below={stepBelow(value, buttonSteps)}
      above={stepAbove(value, buttonSteps)}
      fromTyped={snapTypedWeight}
      {...rest}
    />
  );
}
