import { useTranslation } from "react-i18next";
import type { UpcomingSet } from "../../../store/workout/selectors";

/** Returns a function that words a set's position: "Set 2 of 3", "Round 2 of 3", "Warm-up". */
export function useSetLabel(): (set: UpcomingSet) => string {
  const { t } = useTranslation(["player", "activeSet"]);
  return ({ kind, number, count, round }) => {
    if (kind !== "working") {
      const name = t(`activeSet:kind.${kind}`);
      return count > 1
        ? t("activeSet:kindOf", { kind: name, number, total: count })
        : name;
    }
    return round
      ? t("activeSet:roundOf", { number: round.number, total: round.count })
      : t("setOf", { number, total: count });
  };
}
