import CircleCheck from "lucide-react-native/icons/circle-check";
import Lock from "lucide-react-native/icons/lock";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useAppSelector } from "../../../store/hooks";
import { selectEnrollment } from "../../../store/setup/selectors";
import { useJournalSpanQuery } from "../../../store/progress/reads";
import { dayState, isBackToBack } from "../../../training/challenge";

/** What there is to know before starting a day: what unlocks it, that it is done, or that rest is due. */
export function DayNotice({ day }: { day: number }): ReactNode {
  const { t } = useTranslation("challenge");
  const enrollment = useAppSelector(selectEnrollment);
  const { data: journalSpan } = useJournalSpanQuery();
  const today = useToday();

  switch (dayState(enrollment, day)) {
    case "locked":
      return (
        <Banner
          icon={Lock}
          message={
            enrollment?.status === "active"
              ? t("lockedUntilDay", { day: day - 1 })
              : t("lockedUntilStart")
          }
        />
      );
    case "done":
      return (
        <Banner icon={CircleCheck} tone="live" message={t("repeatNote")} />
      );
    case "available":
      return journalSpan && isBackToBack(journalSpan.to, today) ? (
        <Banner icon={Moon} message={t("backToBack")} />
      ) : null;
  }
}
