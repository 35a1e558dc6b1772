import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../store/hooks";
import { selectDial, selectExerciseOf } from "../../store/setup/selectors";
import type { Lift, LoggedSet } from "../../training/types";
import { correctedWeight, stepsFor } from "../../training/weights";
import { Button } from "../Button";
import { useAttempt } from "../overlays/context";
import { Sheet } from "../overlays/Sheet";
import { LiftFields } from "./LiftFields";

interface SetEditorSheetProps {
  set: Pick<LoggedSet, "exerciseId" | "setNo" | "reps" | "weightKg">;
  /** The sheet closes once the write succeeds, and keeps the values if it fails. */
  onSave: (lift: Lift) => Promise<unknown>;
  removal?: { label: string; onPress: () => Promise<unknown> };
  onClose: () => void;
}

/** Mount it while a set is being edited. */
export function SetEditorSheet({
  set,
  onSave,
  removal,
  onClose,
}: SetEditorSheetProps): ReactElement {
  const { t } = useTranslation(["sets", "common"]);
  const attempt = useAttempt();
  const exercise = useAppSelector(selectExerciseOf)(set.exerciseId);
  const steps = stepsFor(exercise, useAppSelector(selectDial));
  const [lift, setLift] = useState<Lift>({
    reps: set.reps,
    weightKg: set.weightKg,
  });
  const [isWriting, setIsWriting] = useState(false);

  async function closeAfter(write: Promise<unknown>): Promise<void> {
    setIsWriting(true);
    if (await attempt(write)) onClose();
    else setIsWriting(false);
  }

  return (
    <Sheet
      title={t("editTitle", { number: set.setNo })}
      subtitle={exercise.name}
      unsaved={lift.reps !== set.reps || lift.weightKg !== set.weightKg}
      onClose={onClose}
      footer={
        <Button
          label={t("common:save")}
          disabled={isWriting}
          onPress={() => void closeAfter(onSave(lift))}
        />
      }
    >
      <LiftFields
        lift={lift}
        steps={steps}
        repsHint={exercise.perSide ? t("perSide") : undefined}
        snap={(typedKg) => correctedWeight(typedKg, set.weightKg, steps)}
        onChange={(change) => setLift((earlier) => ({ ...earlier, ...change }))}
      />
      {removal && (
        <Button
          variant="dangerPlain"
          size="small"
          label={removal.label}
          disabled={isWriting}
          onPress={() => void closeAfter(removal.onPress())}
        />
      )}
    </Sheet>
  );
}
