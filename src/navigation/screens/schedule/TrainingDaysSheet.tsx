import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Row, Sheet, TimePicker } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectNotifications } from "../../../store/reminders/slice";
import {
  selectRemindsToTrain,
  selectSchedule,
} from "../../../store/schedule/selectors";
import {
  toggleTrainingDay,
  updateSchedule,
} from "../../../store/schedule/thunks";
import { MINUTE } from "../../../training/dates";
import { PermissionRow } from "./PermissionRow";
import { ReminderSwitch } from "./ReminderSwitch";
import { WeekdayPicker } from "./WeekdayPicker";

export function TrainingDaysSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const format = useFormat();
  const write = useWrite();
  const { weekdays, reminderMinute } = useAppSelector(selectSchedule);
  const remindsToTrain = useAppSelector(selectRemindsToTrain);
  const { wasRefused } = useAppSelector(selectNotifications);
  const [isPickingTime, setIsPickingTime] = useState(false);
  return (
    <>
      <Sheet
        title={t("days.title")}
        subtitle={t("days.hint")}
        onClose={onClose}
        footer={<Button label={t("common:done")} onPress={onClose} />}
      >
        <WeekdayPicker
          weekdays={weekdays}
          onToggle={(weekday) => void write(toggleTrainingDay(weekday))}
        />
        <Group>
          <ReminderSwitch
            setting="remindsToTrain"
            icon={Bell}
            label={t("training.label")}
            hint={t("training.hint")}
            disabled={weekdays.length === 0}
          />
          <Row
            icon={Clock}
            label={t("training.time")}
            value={format.time(reminderMinute * MINUTE, 0)}
            disabled={!remindsToTrain}
            onPress={() => setIsPickingTime(true)}
          />
          {wasRefused && <PermissionRow />}
        </Group>
      </Sheet>
      {isPickingTime && (
        <TimePicker
          title={t("training.time")}
          value={reminderMinute}
          onPick={(minute) =>
            void write(updateSchedule({ reminderMinute: minute }))
          }
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
