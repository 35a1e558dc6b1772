import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EquipmentFields } from "../screens/settings/EquipmentFields";
import { Step, type StepProps } from "./Step";

export function EquipmentStep({ flow, ...editor }: StepProps): ReactElement {
  const { t } = useTranslation("equipment");
  return (
    <Step flow={flow} title={t("question")} subtitle={t("subtitle")}>
      <EquipmentFields {...editor} />
    </Step>
  );
}
