import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../hooks/useFormat";
import type { DialSteps } from "../training/types";
import { snapToDial, stepAbove, stepBelow, toKg } from "../training/weights";
import { Stepper, type StepperProps } from "./Stepper";

interface WeightStepperProps extends Partial<StepperProps> {
  /** In kilograms, as are the values that it reports. */
  value: number;
  steps: DialSteps;
  /** Replaces snapping to the nearest step. */
  snap?: (typedKg: number) => number;
}

/** Steps along a dial, in the user's units. */
export function WeightStepper({
  value,
  steps,
  snap,
  hint,
  ...rest
}: WeightStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function snapTypedWeight(typed: number): number {
    const typedKg = toKg(typed, format.units);
    return snap ? snap(typedKg) : snapToDial(typedKg, steps);
  }

  return (
    <Stepper
      label={t("weight")}
      unit={value === 0 ? undefined : format.units}
      hint={value === 0 ? t("bodyweight") : hint}
      decreaseLabel={t("stepper.lighter")}
      increaseLabel={t("stepper.heavier")}
      value={value}
      text={format.weightValue(value)}
      below={stepBelow(value, steps)}
      above={stepAbove(value, steps)}
      fromTyped={snapTypedWeight}
      {...rest}
    />
  );
}
