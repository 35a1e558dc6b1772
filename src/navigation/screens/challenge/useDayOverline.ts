import { useTranslation } from "react-i18next";
import { CHALLENGE_LENGTH, weekOf } from "../../../training/challenge";

/** "Week 2 · Day 4 of 18" */
export function useDayOverline(): (day: number) => string {
  const { t } = useTranslation("challenge");
  return (day) =>
    `${t("week", { week: weekOf(day) })} · ${t("dayOf", { day, total: CHALLENGE_LENGTH })}`;
}
