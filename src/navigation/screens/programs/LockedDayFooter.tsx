import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectEnrollment } from "../../../store/programs/selectors";
import { getDueDay } from "../../../training/programs/enrollment";
import type { DayReference } from "../../../training/programs/types";
import { StartProgramButton } from "./StartProgramButton";
import { getWording } from "./wording";

/** Replaces Start in a locked day's Preview, and says what unlocks the day. */
export function LockedDayFooter({
  programId,
  day,
}: DayReference): ReactElement {
  const { t } = useTranslation("programs");
  const enrollment = useAppSelector((state) =>
    selectEnrollment(state, programId),
  );
  if (enrollment?.status === "active")
    return (
      <Banner icon={Lock} message={t("lockedUntilDay", { day: day - 1 })} />
    );
  const messageKey = enrollment ? "lockedUntilResume" : "lockedUntilStart";
  return (
    <>
      <Banner icon={Lock} message={t(messageKey, getWording(programId))} />
      {day <= getDueDay(enrollment) && (
        <StartProgramButton programId={programId} />
      )}
    </>
  );
}
