import type { ReactElement } from "react";
import { standIns } from "../../standIns";
import { Note, Section, useObserved } from "../parts";

export function RestAlertSection(): ReactElement {
  const alert = useObserved(standIns.restAlerts.scheduled);
  return (
    <Section title="Lock screen">
      <Note>
        {alert
          ? `${new Date(alert.at).toLocaleTimeString()}: ${alert.title}\n${alert.body}`
          : "No notification is scheduled."}
      </Note>
    </Section>
  );
}
