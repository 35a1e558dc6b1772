import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../../components";
import { monthOf } from "../../../training/trends";
import type { LocalDay } from "../../../training/types";
import { MonthCalendar } from "./MonthCalendar";

interface DateSheetProps {
  day: LocalDay;
  onPick: (day: LocalDay) => void;
  onClose: () => void;
}

/** Mount it while a day is being chosen. A pick closes it. */
export function DateSheet({
  day,
  onPick,
  onClose,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation("journal");
  const [month, setMonth] = useState(monthOf(day));
  return (
    <Sheet testID="date-sheet" title={t("changeDate")} onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonth={setMonth}
        selected={day}
        onSelect={(picked) => {
          onPick(picked);
          onClose();
        }}
      />
    </Sheet>
  );
}
