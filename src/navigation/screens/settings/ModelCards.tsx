import Bluetooth from "lucide-react-native/icons/bluetooth";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { modelName } from "../../../catalog/dials";
import { DUMBBELL_MODELS, type DumbbellModel } from "../../../catalog/types";
import { OptionCard, OptionList, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/setup/selectors";
import { stepRuns } from "../../../training/ownDial";
import { DialRuler } from "./DialRuler";
import type { ProfileEditor } from "./useProfileEditor";

export function ModelCards(editor: ProfileEditor): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <OptionList label={t("model.label")}>
      {DUMBBELL_MODELS.map((model) => (
        <ModelCard key={model} model={model} {...editor} />
      ))}
    </OptionList>
  );
}

function ModelCard({
  model,
  profile,
  change,
}: ProfileEditor & { model: DumbbellModel }): ReactElement {
  const { t } = useTranslation("settings");
  const format = useFormat();
  const steps = useAppSelector((state) =>
    selectModelSteps(state, model, profile.units),
  );
  const selected = model === profile.dumbbellModel;
  const senses = model === "connected";

  const weight = (step: number): string =>
    `${format.number(step, 2)}\u00a0${profile.units}`;
  const runs = stepRuns(steps).map(({ from, to, by }) =>
    from === to
      ? weight(from)
      : t("model.run", {
          from: format.number(from, 2),
          to: weight(to),
          by: weight(by),
        }),
  );

  return (
    <OptionCard
      label={modelName(model)}
      hint={senses ? t("model.sensing") : undefined}
      icon={senses ? Bluetooth : Dumbbell}
      selected={selected}
      onPress={() => change({ dumbbellModel: model })}
    >
      <DialRuler steps={steps} tone={selected ? "onInk" : "faint"} />
      <Text variant="caption" tone={selected ? "mutedOnInk" : "muted"}>
        {runs.join("; ")}
      </Text>
    </OptionCard>
  );
}
