import CircleCheck from "lucide-react-native/icons/circle-check";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { findCatalogProgram } from "../../../catalog/programs";
import { Banner } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useLatestWorkoutQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectDayState } from "../../../store/programs/selectors";
import { isBackToBack } from "../../../training/programs/enrollment";
import type { DayReference } from "../../../training/programs/types";
import { getWording } from "./wording";

/** A week has no room for a rest day after each of more workouts than this. */
const MAX_DAYS_WITH_REST = 3;

/** Says that an unlocked day is done, or that a rest day is due. */
export function DayNotice({ programId, day }: DayReference): ReactNode {
  const { t } = useTranslation("programs");
  const dayState = useAppSelector((state) =>
    selectDayState(state, { programId, day }),
  );
  const { data: latestWorkout } = useLatestWorkoutQuery();
  const today = useToday();

  if (dayState === "done")
    return (
      <Banner
        icon={CircleCheck}
        tone="live"
        message={t("repeatNote", getWording(programId))}
      />
    );
  const program = findCatalogProgram(programId);
  const isRestDue =
    dayState === "available" &&
    program &&
    program.daysPerWeek <= MAX_DAYS_WITH_REST &&
    latestWorkout &&
    isBackToBack(latestWorkout.localDay, today);
  return isRestDue ? <Banner icon={Moon} message={t("backToBack")} /> : null;
}
