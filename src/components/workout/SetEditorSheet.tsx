import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useAppSelector } from "../../store/hooks";
import { selectFreeWeightIds } from "../../store/setup/freeWeights";
import { selectDial, selectExerciseOf } from "../../store/setup/selectors";
import { exceedsDial, getPlateSteps } from "../../training/freeWeights";
import { clamp, WEIGHT_KG } from "../../training/limits";
import type { Lift, LoggedSet } from "../../training/types";
import { correctedWeight, stepsFor } from "../../training/weights";
import { Button } from "../Button";
import { useAttempt } from "../overlays/context";
import { Sheet } from "../overlays/Sheet";
import { LiftFields } from "./LiftFields";

interface SetEditorSheetProps {
  set: Pick<LoggedSet, "exerciseId" | "setNo" | "reps" | "weightKg">;
  /** The sets of this exercise in the workout. If one exceeds the dial, the weight ignores the dial. */
  exerciseSets?: readonly Lift[];
  /** The sheet closes once the write succeeds, and keeps the values if it fails. */
  onSave: (lift: Lift) => Promise<unknown>;
  removal?: { label: string; onPress: () => Promise<unknown> };
  onClose: () => void;
}

/** Mount it while a set is being edited. */
export function SetEditorSheet({
  set,
  exerciseSets = [],
  onSave,
  removal,
  onClose,
}: SetEditorSheetProps): ReactElement {
  const { t } = useTranslation(["sets", "common"]);
  const attempt = useAttempt();
  const exercise = useAppSelector(selectExerciseOf)(set.exerciseId);
  const steps = stepsFor(exercise, useAppSelector(selectDial));
  const { units } = useFormat();
  const ignoresDial =
    useAppSelector(selectFreeWeightIds).has(exercise.id) ||
    exerciseSets.some(({ weightKg }) => exceedsDial(weightKg, steps));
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
        steps={ignoresDial ? getPlateSteps(lift.weightKg, units) : steps}
        weightHint={
          ignoresDial && !exercise.bundled ? undefined : t("perDumbbell")
        }
        repsHint={exercise.perSide ? t("perSide") : undefined}
        snap={(typedKg) =>
          ignoresDial
            ? clamp(typedKg, WEIGHT_KG)
            : correctedWeight(typedKg, set.weightKg, steps)
        }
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
