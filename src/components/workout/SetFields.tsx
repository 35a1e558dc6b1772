import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ExerciseMetadata } from "../../catalog/types";
import { createSetResult, getMeasure } from "../../training/measures";
import type { SetResult } from "../../training/types";
import { Card } from "../Card";
import { Divider } from "../Divider";
import { MeasureStepper } from "./MeasureStepper";
import { WeightStepper } from "./WeightStepper";

interface SetFieldsCardProps {
  measureField: ReactElement;
  weightField: ReactElement;
}

/** Lays out two large steppers side by side. */
export function SetFieldsCard({
  measureField,
  weightField,
}: SetFieldsCardProps): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.half}>{measureField}</View>
      <Divider vertical />
      <View style={styles.half}>{weightField}</View>
    </Card>
  );
}

interface SetFieldsProps {
  exercise: ExerciseMetadata;
  result: SetResult;
  /** Replaces `constrainWeight` for typed weights. */
  snap?: (typedKg: number) => number;
  onChange: (result: SetResult) => void;
}

export function SetFields({
  exercise,
  result,
  snap,
  onChange,
}: SetFieldsProps): ReactElement {
  const measure = getMeasure(result);
  return (
    <SetFieldsCard
      measureField={
        <MeasureStepper
          size="large"
          exercise={exercise}
          value={measure}
          onChange={(changed) =>
            onChange(createSetResult(changed, result.weightKg))
          }
        />
      }
      weightField={
        <WeightStepper
          size="large"
          exercise={exercise}
          value={result.weightKg}
          snap={snap}
          onChange={(weightKg) => onChange(createSetResult(measure, weightKg))}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  half: { flex: 1, padding: 10 },
});
