import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectSchedule } from "../../../store/schedule/selectors";
import { PermissionRow } from "../schedule/PermissionRow";
import { ReminderSwitch } from "../schedule/ReminderSwitch";
import { TrainingDaysSheet } from "../schedule/TrainingDaysSheet";
import { SheetRow } from "./SheetRow";

export function RemindersGroup(): ReactElement {
  const { t } = useTranslation("reminders");
  const dayCount = useAppSelector(selectSchedule).weekdays.length;
  return (
    <Group title={t("title")}>
      <SheetRow
        icon={CalendarClock}
        label={t("days.title")}
        value={dayCount > 0 ? t("days.perWeek", { dayCount }) : t("days.none")}
      >
        {(close) => <TrainingDaysSheet onClose={close} />}
      </SheetRow>
      <ReminderSwitch
        setting="remindsToSave"
        icon={Hourglass}
        label={t("unsaved.label")}
        hint={t("unsaved.hint")}
      />
      <PermissionRow />
    </Group>
  );
}
