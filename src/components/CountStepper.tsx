import type { ReactElement } from "react";
import { clamp, type Range } from "../training/limits";
import { Stepper, type StepperProps } from "./Stepper";

interface CountStepperProps extends Omit<
  StepperProps,
  "text" | "below" | "above" | "fromTyped"
> {
  range: Range;
}

/** Steps through the whole numbers of a range. */
export function CountStepper({
  range,
  value,
  ...rest
}: CountStepperProps): ReactElement {
  return (
    <Stepper
      value={value}
      text={String(value)}
      below={value > range.min ? clamp(value - 1, range) : undefined}
      above={value < range.max ? value + 1 : undefined}
      fromTyped={(typed) => clamp(Math.round(typed), range)}
      {...rest}
    />
  );
}
