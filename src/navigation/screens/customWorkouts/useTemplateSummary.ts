import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/profile/selectors";
import { selectMinutesEstimator } from "../../../store/templates/fitting";
import type { TemplateItem } from "../../../training/types";

/** 25 min · 4 exercises */
export function useTemplateSummary(items: TemplateItem[]): string {
  const { t } = useTranslation(["common", "fitting"]);
  const minutes = useAppSelector(selectMinutesEstimator)(items);
  // Only the Preview knows the day's weights, which can allow more pairs.
  const isUpperBound = useAppSelector(
    (state) => selectProfile(state).dialFreeSupersets,
  );
  return [
    t(isUpperBound ? "fitting:maxMinutes" : "minutes", { minutes }),
    t("exerciseCount", { count: items.length }),
  ].join(" · ");
}
