import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { Dialog, Text } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import type { RootState } from "../../../store/types";
import {
  selectActiveWorkout,
  selectCurrentSet,
} from "../../../store/workout/selectors";
import { hasOpenSets } from "../../../training/workout/plan";
import { usePauseFollowAlong } from "../player/followAlong/hooks";
import { usePairQuestion } from "./usePairQuestion";

function selectOpenExerciseIds(state: RootState): string[] {
  const workout = selectActiveWorkout(state);
  return (
    workout?.plan.items.filter(({ id }) => hasOpenSets(workout, id)) ?? []
  ).map((item) => item.exerciseId);
}

/** Asks once the workout reaches an exercise that was added, swapped in, or left unanswered in the Preview. */
export function PairQuestionDialog(): ReactNode {
  const { t } = useTranslation("repairs");
  const openIds = useAppSelector(selectOpenExerciseIds, shallowEqual);
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const question = usePairQuestion(
    openIds.filter((id) => !postponedIds.includes(id)),
  );
  const currentId = useAppSelector(
    (state) => selectCurrentSet(state)?.exercise.id,
  );
  const isDue = question?.exerciseIds.some((id) => id === currentId) ?? false;
  usePauseFollowAlong(isDue);
  if (!question || !isDue) return null;

  const { exerciseIds, title, message, examples, actions } = question;
  const postponeQuestion = (): void =>
    setPostponedIds([...postponedIds, ...exerciseIds]);
  return (
    <Dialog
      key={exerciseIds.join()}
      title={title}
      message={message}
      actions={[
        ...actions,
        {
          label: t("question.later"),
          variant: "plain",
          onPress: postponeQuestion,
        },
      ]}
      onClose={postponeQuestion}
    >
      <Text testID="pair-sum-examples" variant="labelSmall" align="center">
        {examples}
      </Text>
    </Dialog>
  );
}
