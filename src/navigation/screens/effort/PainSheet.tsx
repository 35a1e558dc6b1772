import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findAlternatives } from "../../../catalog/alternatives";
import { Button, Group, Sheet, SwitchRow, Text } from "../../../components";
import { ExerciseRow } from "../../../components/exercise/ExerciseRow";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import {
  allowExercise,
  avoidExercise,
  selectAvoidedExerciseIds,
} from "../../../store/profile/avoidedExercises";
import { selectCanDoExercise } from "../../../store/profile/equipment";
import {
  selectExerciseGetter,
  selectExercises,
} from "../../../store/profile/selectors";
import { keepSwap } from "../../../store/profile/thunks";
import { skipExercise, swapExercise } from "../../../store/workout/planThunks";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { space } from "../../../theme";
import { filterGentler } from "../../../training/progression/variations";
import type { SetToRate } from "../../../training/workout/setsToRate";

const ALTERNATIVE_COUNT = 3;

interface PainSheetProps {
  subject: Pick<SetToRate, "item" | "isLast">;
  onClose: () => void;
}

export function PainSheet({
  subject: { item, isLast },
  onClose,
}: PainSheetProps): ReactElement {
  const { t } = useTranslation(["effort", "common"]);
  const write = useWrite();
  const exercise = useAppSelector(selectExerciseGetter)(item.exerciseId);
  const exercises = useAppSelector(selectExercises);
  const canDo = useAppSelector(selectCanDoExercise);
  const avoidedIds = useAppSelector(selectAvoidedExerciseIds);
  const planItems = useAppSelector(selectActiveWorkout)?.plan.items ?? [];
  const excludeIds = planItems.map((other) => other.exerciseId);
  const alternatives = filterGentler(
    exercise,
    findAlternatives(exercise, exercises.filter(canDo), excludeIds),
  ).slice(0, ALTERNATIVE_COUNT);

  async function replaceExercise(replacementId: string): Promise<void> {
    if (!(await write(keepSwap(exercise.id, replacementId)))) return;
    if (isLast || (await write(swapExercise(item.id, replacementId))))
      onClose();
  }

  async function skipOtherSets(): Promise<void> {
    if (await write(skipExercise(item.id))) onClose();
  }

  return (
    <Sheet
      testID="pain-sheet"
      title={t("pain.title")}
      onClose={onClose}
      footer={
        isLast ? (
          <Button label={t("common:done")} onPress={onClose} />
        ) : (
          <Button label={t("pain.skip")} onPress={() => void skipOtherSets()} />
        )
      }
    >
      <Text>{t("pain.advice")}</Text>
      {alternatives.length > 0 && (
        <View style={styles.section}>
          <Text role="heading" variant="overline" tone="muted">
            {t(isLast ? "pain.gentlerLater" : "pain.gentlerNow")}
          </Text>
          <View style={styles.rows}>
            {alternatives.map((alternative) => (
              <ExerciseRow
                key={alternative.id}
                exercise={alternative}
                icon={ArrowLeftRight}
                onPress={() => void replaceExercise(alternative.id)}
              />
            ))}
          </View>
        </View>
      )}
      <Group>
        <SwitchRow
          label={t("avoid.label", { name: exercise.name })}
          hint={t("avoid.hint")}
          value={avoidedIds.includes(exercise.id)}
          onChange={(isAvoided) =>
            void write((isAvoided ? avoidExercise : allowExercise)(exercise.id))
          }
        />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  rows: { marginHorizontal: -space.gutter },
});
