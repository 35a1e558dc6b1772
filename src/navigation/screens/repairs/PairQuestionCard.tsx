import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Text } from "../../../components";
import { space } from "../../../theme";
import { usePairQuestion } from "./usePairQuestion";

export function PairQuestionCard({
  exerciseIds,
}: {
  exerciseIds: readonly string[];
}): ReactNode {
  const question = usePairQuestion(exerciseIds);
  return (
    question && (
      <Card testID="pair-sum-question" style={styles.card}>
        <Text role="heading" variant="label">
          {question.title}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {question.message}
        </Text>
        <Text variant="labelSmall" style={styles.examples}>
          {question.examples}
        </Text>
        {question.actions.map((action) => (
          // A new key for each question, so that a double tap answers only one.
          <Button
            key={`${question.exerciseIds.join()} ${action.label}`}
            size="medium"
            {...action}
          />
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  examples: { marginBottom: space.xs },
});
