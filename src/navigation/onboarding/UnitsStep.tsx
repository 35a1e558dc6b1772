import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UNITS, type Units } from "../../catalog/types";
import { OptionCard, OptionList, Text, UnitSuffix } from "../../components";
import { useFormat } from "../../hooks/useFormat";
import { Step, type StepProps } from "./Step";

const EXAMPLES: Record<Units, number> = { lb: 25, kg: 12.5 };

export function UnitsStep({ flow, profile, change }: StepProps): ReactElement {
  const { t } = useTranslation(["onboarding", "settings"]);
  const format = useFormat();
  return (
    <Step flow={flow} title={t("units.title")} subtitle={t("units.subtitle")}>
      <OptionList label={t("settings:units.label")}>
        {UNITS.map((units) => {
          const selected = units === profile.units;
          return (
            <OptionCard
              key={units}
              label={t(`settings:units.${units}`)}
              selected={selected}
              onPress={() => change({ units })}
            >
              <Text
                aria-hidden
                variant="numeral"
                tone={selected ? "onInk" : "ink"}
              >
                {format.number(EXAMPLES[units], 1)}
                <UnitSuffix
                  unit={units}
                  variant="heading"
                  tone={selected ? "mutedOnInk" : "muted"}
                />
              </Text>
            </OptionCard>
          );
        })}
      </OptionList>
    </Step>
  );
}
