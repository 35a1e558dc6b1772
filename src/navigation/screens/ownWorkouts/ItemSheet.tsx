import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  CountStepper,
  FooterTray,
  Group,
  RepsStepper,
  Row,
  Sheet,
  SwitchRow,
  WeightStepper,
} from "../../../components";
import { SwapSheet } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectFreeWeightIds } from "../../../store/setup/freeWeights";
import { selectDial, selectExerciseOf } from "../../../store/setup/selectors";
import { TARGET_REPS, TARGET_SETS } from "../../../training/limits";
import { swapped } from "../../../training/templates";
import type { TemplateItem } from "../../../training/types";
import { snapToDial, stepsFor } from "../../../training/weights";

interface ItemSheetProps {
  item: TemplateItem;
  positionRow: ReactNode;
  onChange: (item: TemplateItem) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemSheet({
  item,
  positionRow,
  onChange,
  onRemove,
  onClose,
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation(["ownWorkouts", "common"]);
  const exercise = useAppSelector(selectExerciseOf)(item.exerciseId);
  const steps = stepsFor(exercise, useAppSelector(selectDial));
  const isFreeWeight = useAppSelector(selectFreeWeightIds).has(exercise.id);
  const [isSwapping, setIsSwapping] = useState(false);
  const change = (patch: Partial<TemplateItem>): void =>
    onChange({ ...item, ...patch });

  return (
    <Sheet
      title={exercise.name}
      onClose={onClose}
      footer={
        <FooterTray
          secondary={{
            label: t("common:remove"),
            variant: "dangerPlain",
            onPress: onRemove,
          }}
          primary={{ label: t("common:done"), onPress: onClose }}
        />
      }
    >
      <CountStepper
        label={t("common:sets")}
        range={TARGET_SETS}
        value={item.targetSets}
        onChange={(targetSets) => change({ targetSets })}
      />
      <RepsStepper
        range={TARGET_REPS}
        hint={exercise.perSide ? t("perSide") : undefined}
        value={item.targetReps}
        onChange={(targetReps) => change({ targetReps })}
      />
      {item.weightKg !== null && (
        <WeightStepper
          steps={steps}
          isFreeWeight={isFreeWeight}
          hint={t("perDumbbell")}
          value={item.weightKg}
          onChange={(weightKg) => change({ weightKg })}
        />
      )}
      <Group>
        <SwitchRow
          icon={Sparkles}
          label={t("letTrainer")}
          hint={t(item.weightOnce ? "weightOnce" : "letTrainerHint")}
          value={item.weightKg === null}
          onChange={(suggests) =>
            change({
              weightKg: suggests
                ? null
                : snapToDial(exercise.startWeightKg, steps),
              weightOnce: false,
            })
          }
        />
        <Row
          icon={ArrowLeftRight}
          label={t("swap")}
          onPress={() => setIsSwapping(true)}
        />
        {positionRow}
      </Group>
      <SwapSheet
        exercise={isSwapping ? exercise : null}
        onPick={({ id }) => {
          onChange(swapped(item, id));
          setIsSwapping(false);
        }}
        onClose={() => setIsSwapping(false)}
      />
    </Sheet>
  );
}
