import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { MeasureStepper } from "../../../components/workout/MeasureStepper";
import { WeightStepper } from "../../../components/workout/WeightStepper";
import { createMeasure, getAmount } from "../../../training/measures";
import { shiftRange, TARGET_LIMITS } from "../../../training/templates/ranges";
import type { TargetRange } from "../../../training/types";

interface TargetFieldsProps {
  exercise: Exercise;
  range: TargetRange;
  /** Null hides the weight field. */
  weightKg: number | null;
  onRangeChange: (range: TargetRange) => void;
  onWeightChange: (weightKg: number) => void;
}

/** The two ends of a set's range, and its weight. */
export function TargetFields({
  exercise,
  range,
  weightKg,
  onRangeChange,
  onWeightChange,
}: TargetFieldsProps): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const limits = TARGET_LIMITS[range.metric];
  return (
    <>
      <MeasureStepper
        exercise={exercise}
        limits={limits}
        value={createMeasure(range.metric, range.min)}
        onChange={(min) => onRangeChange(shiftRange(range, getAmount(min)))}
      />
      <MeasureStepper
        exercise={exercise}
        label={t("range.label")}
        hint={t("range.hint")}
        decreaseLabel={t("range.narrow")}
        increaseLabel={t("range.widen")}
        limits={{ ...limits, min: range.min }}
        value={createMeasure(range.metric, range.max)}
        onChange={(max) => onRangeChange({ ...range, max: getAmount(max) })}
      />
      {weightKg !== null && (
        <WeightStepper
          exercise={exercise}
          value={weightKg}
          onChange={onWeightChange}
        />
      )}
    </>
  );
}
