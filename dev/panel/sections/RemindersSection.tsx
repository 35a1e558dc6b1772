import type { ReactElement } from "react";
import { standIns } from "../../standIns";
import { Action, Actions, Note, Section, useObserved } from "../parts";

export function RemindersSection(): ReactElement {
  const { reminders } = standIns;
  const grantsPermission = useObserved(reminders.grantsPermission);
  const lines = Object.values(useObserved(reminders.scheduled)).flatMap(
    (reminder) =>
      reminder?.times[0]
        ? `${new Date(reminder.times[0]).toLocaleString()}: ${reminder.title}\n${reminder.body}`
        : [],
  );

  function denyPermission(): void {
    reminders.grantsPermission.set(false);
    reminders.isAllowed.set(false);
  }

  return (
    <Section title="Reminders">
      <Actions>
        <Action
          label="Permit when asked"
          selected={grantsPermission}
          onPress={() => reminders.grantsPermission.set(true)}
        />
        <Action
          label="Block"
          selected={!grantsPermission}
          onPress={denyPermission}
        />
      </Actions>
      <Note>{lines.join("\n") || "No reminder is scheduled."}</Note>
    </Section>
  );
}
