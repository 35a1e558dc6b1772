import { useTranslation } from "react-i18next";
import { findCatalogDay, findCatalogProgram } from "../../../catalog/programs";
import { useAppSelector } from "../../../store/hooks";
import { selectRotations } from "../../../store/programs/selectors";
import type { DayReference } from "../../../training/programs/types";

/** "Week 2 · Day 4 of 18", or a rotation's name and day. */
export function useDayOverline(): (reference: DayReference) => string {
  const { t } = useTranslation("programs");
  const rotations = useAppSelector(selectRotations);
  return ({ programId, day }) => {
    const total = findCatalogProgram(programId)?.days.length;
    const week = findCatalogDay(programId, day)?.week;
    const parts = week
      ? [t("week", { week }), t("dayOf", { day, total })]
      : [rotations.find(({ id }) => id === programId)?.name, t("day", { day })];
    return parts.filter(Boolean).join(" · ");
  };
}
