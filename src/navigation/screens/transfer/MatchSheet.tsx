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
  TickRow,
} from "../../../components";
import { ExercisePickerSheet } from "../../../components/exercise";
import { MuscleGroupChips } from "../../../components/exercise/MuscleGroupChips";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type {
  Choice,
  ExercisePreview,
  ImportDraft,
} from "../../../transfer/import/types";
import { findNamedLoadType } from "../../../training/equipment/namedEquipment";
import { space } from "../../../theme";
import { PairQuestion } from "./PairQuestion";

interface MatchSheetProps {
  draft: ImportDraft;
  preview: ExercisePreview;
  onChange: (choice: Choice) => void;
  onClose: () => void;
}

export function MatchSheet({
  draft,
  preview: { choice, pairRule, setCount },
  onChange,
  onClose,
}: MatchSheetProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const getExercise = useAppSelector(selectExerciseGetter);
  const [openedWithId] = useState(choice.exerciseId);
  const [isPicking, setIsPicking] = useState(false);
  const offeredIds = [
    ...new Set([openedWithId, choice.suggestedId, choice.exerciseId]),
  ].filter((id) => id !== null);
  const loadType = choice.exerciseId
    ? getExercise(choice.exerciseId).loadType
    : findNamedLoadType(choice.exercise.name);
  const canHalve =
    (loadType ?? "dumbbell") === "dumbbell" || choice.pairRule !== null;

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
          const { name, bundled } = getExercise(id);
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
          label={t("match.custom")}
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
      {canHalve && (
        <PairQuestion
          draft={draft}
          exercise={choice.exercise}
          rule={pairRule}
          onChange={(rule) => onChange({ ...choice, pairRule: rule })}
        />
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
