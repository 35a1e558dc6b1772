import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isPendingPlan } from "../../training/templates/planNext";
import type { Template } from "../../training/types";
import { Badge } from "../Badge";

/** Tells a template made by "Plan next" from the workout whose name it shares. */
export function PlanBadge({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation("planNext");
  if (!template.plannedFrom) return null;
  return isPendingPlan(template) ? (
    <Badge tone="live" label={t("pending")} />
  ) : (
    <Badge label={t("done")} />
  );
}
