import type { ReactElement } from "react";
import { SwitchRow, type IconShape } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectNotifications } from "../../../store/reminders/slice";
import { selectSchedule } from "../../../store/schedule/selectors";
import { updateSchedule } from "../../../store/schedule/thunks";
import { useRequestNotifications } from "./useRequestNotifications";

interface ReminderSwitchProps {
  setting: "remindsToTrain" | "remindsToSave";
  icon: IconShape;
  label: string;
  hint: string;
  disabled?: boolean;
}

/** It shows as on only while the reminder can be delivered. */
export function ReminderSwitch({
  setting,
  ...row
}: ReminderSwitchProps): ReactElement {
  const write = useWrite();
  const requestNotifications = useRequestNotifications();
  const schedule = useAppSelector(selectSchedule);
  const { hasPermission } = useAppSelector(selectNotifications);

  async function changeSetting(isOn: boolean): Promise<void> {
    const isSaved = await write(updateSchedule({ [setting]: isOn }));
    if (isSaved && isOn && !hasPermission) await requestNotifications();
  }

  return (
    <SwitchRow
      value={schedule[setting] && hasPermission === true && !row.disabled}
      onChange={(isOn) => void changeSetting(isOn)}
      {...row}
    />
  );
}
