import { useTranslation } from "react-i18next";
import { getModelName } from "../catalog/dials";
import type { DumbbellModel } from "../catalog/types";

export function useModelName(model: DumbbellModel): string {
  const { t } = useTranslation("dials");
  return model === "other" ? t("other") : getModelName(model);
}
