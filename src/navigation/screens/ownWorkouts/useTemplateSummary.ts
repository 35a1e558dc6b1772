import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../store/hooks";
import { selectMinutesOf } from "../../../store/setup/selectors";
import type { TemplateItem } from "../../../training/types";

/** 25 min · 4 exercises */
export function useTemplateSummary(items: TemplateItem[]): string {
  const { t } = useTranslation();
  const minutes = useAppSelector(selectMinutesOf)(items);
  return `${t("minutes", { minutes })} · ${t("exerciseCount", { count: items.length })}`;
}
