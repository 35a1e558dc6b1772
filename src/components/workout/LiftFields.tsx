import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DialSteps, Lift } from "../../training/types";
import { Card } from "../Card";
import { RepsStepper } from "../CountStepper";
import { Divider } from "../Divider";
import { WeightStepper } from "../WeightStepper";

interface LiftCardProps {
  repsField: ReactElement;
  weightField: ReactElement;
}

/** Lays out two large steppers side by side. */
export function LiftCard({
  repsField,
  weightField,
}: LiftCardProps): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      <View style={styles.half}>{repsField}</View>
      <Divider vertical />
      <View style={styles.half}>{weightField}</View>
    </Card>
  );
}

interface LiftFieldsProps {
  lift: Lift;
  steps: DialSteps;
  repsHint?: string;
  weightHint?: string;
  /** Replaces snapping to the nearest step. */
  snap?: (typedKg: number) => number;
  onChange: (change: Partial<Lift>) => void;
}

export function LiftFields({
  lift,
  steps,
  repsHint,
  weightHint,
  snap,
  onChange,
}: LiftFieldsProps): ReactElement {
  return (
    <LiftCard
      repsField={
        <RepsStepper
          size="large"
          value={lift.reps}
          hint={repsHint}
          onChange={(reps) => onChange({ reps })}
        />
      }
      weightField={
        <WeightStepper
          size="large"
          value={lift.weightKg}
          steps={steps}
          snap={snap}
          hint={weightHint}
          onChange={(weightKg) => onChange({ weightKg })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  half: { flex: 1, padding: 10 },
});
