import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ExerciseMetadata } from "../../catalog/types";
import { clamp, REPS, SECONDS, type Range } from "../../training/limits";
import { createMeasure, getAmount } from "../../training/measures";
import type { Measure } from "../../training/types";
import { Stepper, type StepperProps } from "../Stepper";

const SECONDS_STEP = 5;

interface MeasureStepperProps extends Partial<
  Omit<StepperProps, "value" | "onChange">
> {
  exercise: Pick<ExerciseMetadata, "perSide">;
  value: Measure;
  /** Replaces the limits of a logged set. */
  limits?: Range;
  onChange?: (measure: Measure) => void;
}

/** Steps through reps one at a time, or through seconds in fives. */
export function MeasureStepper({
  exercise,
  value,
  limits = value.metric === "reps" ? REPS : SECONDS,
  onChange,
  ...rest
}: MeasureStepperProps): ReactElement {
  const { t } = useTranslation(["common", "sets"]);
  const amount = getAmount(value);
  const step = value.metric === "reps" ? 1 : SECONDS_STEP;
  const below = (Math.ceil(amount / step) - 1) * step;
  const above = (Math.floor(amount / step) + 1) * step;
  const labels =
    value.metric === "reps"
      ? {
          label: t("reps"),
          decreaseLabel: t("stepper.repFewer"),
          increaseLabel: t("stepper.repMore"),
        }
      : { label: t("sets:seconds") };
  return (
    <Stepper
      {...labels}
      hint={exercise.perSide ? t("sets:perSide") : undefined}
      value={amount}
      text={String(amount)}
      below={amount > limits.min ? clamp(below, limits) : undefined}
      above={amount < limits.max ? clamp(above, limits) : undefined}
      fromTyped={(typed) => clamp(Math.round(typed), limits)}
      onChange={(changed) => onChange?.(createMeasure(value.metric, changed))}
      {...rest}
    />
  );
}
