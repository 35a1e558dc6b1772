import Bluetooth from "lucide-react-native/icons/bluetooth";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Shapes from "lucide-react-native/icons/shapes";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getModelName } from "../../../catalog/dials";
import {
  NAMED_MODELS,
  type NamedModel,
  type Units,
} from "../../../catalog/types";
import { OptionCard, OptionList, Text } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/profile/selectors";
import { DialEditions } from "./DialEditions";
import { DialRuler } from "./DialRuler";
import { OtherDumbbellSheet } from "./OtherDumbbellSheet";
import { useDialFormat } from "./useDialFormat";
import type { ProfileEditor } from "./useProfileEditor";
import { useReplaceDial } from "./useReplaceDial";

export function ModelCards(editor: ProfileEditor): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <OptionList label={t("model.label")}>
      {NAMED_MODELS.map((model) => (
        <NamedModelCard key={model} model={model} {...editor} />
      ))}
      <OtherModelCard {...editor} />
    </OptionList>
  );
}

function NamedModelCard({
  model,
  profile: { dumbbellModel, units },
  change,
}: ProfileEditor & { model: NamedModel }): ReactElement {
  const { t } = useTranslation("settings");
  const replaceDial = useReplaceDial(model, units);
  const steps = useAppSelector((state) =>
    selectModelSteps(state, model, units),
  );
  const selected = model === dumbbellModel;
  const senses = model === "connected";
  return (
    <>
      <OptionCard
        label={getModelName(model)}
        hint={senses ? t("model.sensing") : undefined}
        icon={senses ? Bluetooth : Dumbbell}
        selected={selected}
        onPress={() => change({ dumbbellModel: model })}
      >
        <CardSteps steps={steps} units={units} selected={selected} />
      </OptionCard>
      {selected && (
        <DialEditions
          model={model}
          units={units}
          selectedSteps={steps}
          onPick={(picked) => void replaceDial(picked)}
        />
      )}
    </>
  );
}

function OtherModelCard({
  profile: { dumbbellModel, units },
  change,
}: ProfileEditor): ReactElement {
  const { t } = useTranslation("dials");
  const replaceDial = useReplaceDial("other", units);
  const steps = useAppSelector((state) =>
    selectModelSteps(state, "other", units),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const selected = dumbbellModel === "other";

  async function chooseSteps(picked: number[]): Promise<void> {
    if (!(await replaceDial(picked))) return;
    setIsChoosing(false);
    change({ dumbbellModel: "other" });
  }

  return (
    <>
      <OptionCard
        label={t("other")}
        hint={t("otherHint")}
        icon={Shapes}
        selected={selected}
        onPress={() => setIsChoosing(true)}
      >
        {selected && <CardSteps steps={steps} units={units} selected />}
      </OptionCard>
      {isChoosing && (
        <OtherDumbbellSheet
          units={units}
          selectedSteps={selected ? steps : []}
          onPick={(picked) => void chooseSteps(picked)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface CardStepsProps {
  steps: readonly number[];
  units: Units;
  selected: boolean;
}

function CardSteps({ steps, units, selected }: CardStepsProps): ReactElement {
  const { summarizeSteps } = useDialFormat(units);
  return (
    <>
      <DialRuler steps={steps} tone={selected ? "onInk" : "faint"} />
      <Text variant="caption" tone={selected ? "mutedOnInk" : "muted"}>
        {summarizeSteps(steps)}
      </Text>
    </>
  );
}
