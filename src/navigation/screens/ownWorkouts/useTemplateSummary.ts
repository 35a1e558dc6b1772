import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseOf,
  selectProfile,
} from "../../../store/setup/selectors";
import { estimateMinutes } from "../../../training/duration";
import type { TemplateItem } from "../../../training/types";

/** 25 min · 4 exercises */
export function useTemplateSummary(): (
  items: readonly TemplateItem[],
) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const { restDefaultSec } = useAppSelector(selectProfile);
  return (items) =>
    [
      format.duration(estimateMinutes(items, exerciseOf, restDefaultSec) * 60),
      t("exerciseCount", { count: items.length }),
    ].join(" · ");
}
