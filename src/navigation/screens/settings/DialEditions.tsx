import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { getDialEditions } from "../../../catalog/dials";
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
  const { t } = useTranslation("dials");
  const { formatStep, summarizeSteps } = useDialFormat(units);
  const editions = getDialEditions(model, units);
  if (editions.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t("editions")}>
      <Group footnote={t("check")}>
        {editions.map(({ kind, steps }) => (
          <TickRow
            key={steps.join()}
            label={t(`kind.${kind}`, { max: formatStep(Math.max(...steps)) })}
            hint={summarizeSteps(steps)}
            selected={areSameSteps(steps, selectedSteps)}
            onPress={() => onPick(steps)}
          />
        ))}
      </Group>
    </View>
  );
}
