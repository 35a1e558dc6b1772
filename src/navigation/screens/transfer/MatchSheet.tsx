import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ChipRow,
  Group,
  Row,
  SectionHeading,
  Sheet,
  SwitchRow,
  TickRow,
} from "../../../components";
import { ExercisePickerSheet } from "../../../components/exercise";
import { MuscleGroupChips } from "../../../components/exercise/MuscleGroupChips";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import type { Choice } from "../../../transfer/import/choices";
import type { ExercisePreview } from "../../../transfer/import/plan";
import { space } from "../../../theme";
import { preventLineBreaks } from "../../../utils/text";

interface MatchSheetProps {
  preview: ExercisePreview;
  onChange: (choice: Choice) => void;
  onClose: () => void;
}

export function MatchSheet({
  preview: { choice, setCount, heaviestKg },
  onChange,
  onClose,
}: MatchSheetProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const [openedWithId] = useState(choice.exerciseId);
  const [isPicking, setIsPicking] = useState(false);
  const offeredIds = [
    ...new Set([openedWithId, choice.suggestedId, choice.exerciseId]),
  ].filter((id) => id !== null);
  const loggedKg = choice.halved ? heaviestKg * 2 : heaviestKg;

  function importAs(exerciseId: string | null): void {
    onChange({ ...choice, exerciseId, unsure: false });
    setIsPicking(false);
  }

  return (
    <Sheet
      title={choice.exercise.name}
      subtitle={t("common:setCount", { count: setCount })}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <Group title={t("match.importAs")}>
        {offeredIds.map((id) => {
          const { name, bundled } = exerciseOf(id);
          return (
            <TickRow
              key={id}
              label={name}
              hint={bundled ? t("match.withDumbbells") : undefined}
              selected={id === choice.exerciseId}
              onPress={() => importAs(id)}
            />
          );
        })}
        <TickRow
          label={t("match.own")}
          selected={choice.exerciseId === null}
          onPress={() => importAs(null)}
        />
        <Row label={t("match.pick")} onPress={() => setIsPicking(true)} />
      </Group>
      {choice.exerciseId === null && (
        <View style={styles.section}>
          <SectionHeading title={t("match.muscleGroup")} style={styles.inset} />
          <ChipRow wrap>
            <MuscleGroupChips
              value={choice.muscleGroup}
              onChange={(muscleGroup) => onChange({ ...choice, muscleGroup })}
            />
          </ChipRow>
        </View>
      )}
      {loggedKg > 0 && (
        <Group>
          <SwitchRow
            label={t("match.halve")}
            hint={t("match.halveHint", {
              pair: preventLineBreaks(format.weight(loggedKg)),
              single: preventLineBreaks(format.weight(loggedKg / 2)),
            })}
            value={choice.halved}
            onChange={(halved) => onChange({ ...choice, halved })}
          />
        </Group>
      )}
      <ExercisePickerSheet
        canCreate={false}
        visible={isPicking}
        title={t("match.pick")}
        onPick={({ id }) => importAs(id)}
        onClose={() => setIsPicking(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
});
