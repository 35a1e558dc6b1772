import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { LocalDay } from "../../../training/types";

interface FutureWorkoutsProps {
  days: readonly LocalDay[];
  areIncluded: boolean;
  onChange: (areIncluded: boolean) => void;
}

export function FutureWorkouts({
  days,
  areIncluded,
  onChange,
}: FutureWorkoutsProps): ReactElement | null {
  const { t } = useTranslation("importQuestions");
  const format = useFormat();
  const [firstDay] = days;
  if (!firstDay) return null;
  return (
    <Banner
      testID="import-future"
      tone="record"
      icon={CalendarClock}
      title={t("future.title", {
        count: days.length,
        day: format.day(firstDay),
      })}
      message={t(areIncluded ? "future.included" : "future.excluded")}
      action={{
        label: t(areIncluded ? "future.exclude" : "future.include"),
        onPress: () => onChange(!areIncluded),
      }}
    />
  );
}
