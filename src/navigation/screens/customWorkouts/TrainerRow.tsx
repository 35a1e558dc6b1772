import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow, useAttempt } from "../../../components";
import { useAppDispatch } from "../../../store/hooks";
import {
  EMPTY_WORKOUT_DRAFT,
  loadSuggestions,
} from "../../../store/templates/workoutDraft";
import { fixWeights, hasWeights } from "../../../training/templates/itemEdits";
import {
  hasUniformWeight,
  releaseWeights,
} from "../../../training/templates/templates";
import type { TemplateItem } from "../../../training/types";

interface TrainerRowProps {
  item: TemplateItem;
  onChange: (item: TemplateItem) => void;
}

/** Switches between suggested and fixed weights. It goes in a `Group`. */
export function TrainerRow({ item, onChange }: TrainerRowProps): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const dispatch = useAppDispatch();
  const attempt = useAttempt();

  /** A set with no weight yet starts at the one that the trainer suggests today. */
  async function turnTrainerOff(): Promise<void> {
    const isWeighed = item.sets.every(({ weightKg }) => weightKg !== null);
    const items = [
      isWeighed ? { ...item, weightMode: "fixed" as const } : item,
    ];
    const [suggestion] = await dispatch(
      loadSuggestions({ ...EMPTY_WORKOUT_DRAFT, items }),
    );
    if (suggestion) onChange(fixWeights(item, suggestion.sets));
  }

  function getHint(): string {
    if (item.weightMode === "once") return t("weightOnce");
    const keepsProportions =
      item.weightMode === "relative"
        ? hasWeights(item.sets)
        : !hasUniformWeight(item.sets);
    return t(keepsProportions ? "keepsProportions" : "letTrainerHint");
  }

  return (
    <SwitchRow
      icon={Sparkles}
      label={t("letTrainer")}
      hint={getHint()}
      value={item.weightMode === "relative"}
      onChange={(isOn) =>
        isOn ? onChange(releaseWeights(item)) : void attempt(turnTrainerOff())
      }
    />
  );
}
