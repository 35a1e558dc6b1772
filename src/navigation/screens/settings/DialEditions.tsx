import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDialEditions, type DialEdition } from "../../../catalog/dials";
import type { DumbbellModel, Units } from "../../../catalog/types";
import { Group, TickRow } from "../../../components";
import { areSameSteps } from "../../../training/equipment/customDial";
import { useDialFormat } from "./useDialFormat";

interface DialEditionsProps {
  model: DumbbellModel;
  units: Units;
  selectedSteps: readonly number[];
  onPick: (steps: number[]) => void;
}

export function DialEditions({
  model,
  units,
  selectedSteps,
  onPick,
}: DialEditionsProps): ReactNode {
  const { t } = useTranslation(["dials", "settings"]);
  const { formatStep, summarizeSteps } = useDialFormat(units);
  const editions = getDialEditions(model, units);
  if (editions.length === 0) return null;

  function formatKind({ kind, steps }: DialEdition): string {
    return t(`kind.${kind}`, { max: formatStep(Math.max(...steps)) });
  }

  /** The number of steps tells apart editions of one kind and top weight. */
  function formatLabel(edition: DialEdition): string {
    const label = formatKind(edition);
    const isAmbiguous = editions.some(
      (other) => other !== edition && formatKind(other) === label,
    );
    const count = edition.steps.length;
    return isAmbiguous
      ? `${label} · ${t("settings:dial.count", { count })}`
      : label;
  }

  return (
    <View role="radiogroup" aria-label={t("editions")}>
      <Group footnote={t("check")}>
        {editions.map((edition) => (
          <TickRow
            key={edition.steps.join()}
            label={formatLabel(edition)}
            hint={summarizeSteps(edition.steps)}
            selected={areSameSteps(edition.steps, selectedSteps)}
            onPress={() => onPick(edition.steps)}
          />
        ))}
      </Group>
    </View>
  );
}
