import type { ReactElement } from "react";
import { MINUTE } from "../../../src/training/dates";
import { standIns } from "../../standIns";
import { HEALTH_ANSWERS, type HealthAnswer } from "../../standIns/health";
import { Action, Actions, Note, Section, useObserved } from "../parts";

const LABELS: Record<HealthAnswer, string> = {
  grant: "Grant",
  deny: "Deny",
  fail: "Fail",
  missing: "Missing",
};

export function HealthSection(): ReactElement {
  const { answer, workouts } = useObserved(standIns.health.state);
  return (
    <Section title="Health dashboard">
      <Actions>
        {HEALTH_ANSWERS.map((option) => (
          <Action
            key={option}
            label={LABELS[option]}
            selected={option === answer}
            onPress={() => standIns.health.setAnswer(option)}
          />
        ))}
      </Actions>
      {workouts.length === 0 && <Note>Nothing received.</Note>}
      {workouts.map(({ id, start, end, calories }) => (
        <Note key={id}>
          Strength training, {new Date(start).toLocaleDateString()}:{" "}
          {Math.ceil((end - start) / MINUTE)} min, {Math.round(calories)} kcal
        </Note>
      ))}
    </Section>
  );
}
