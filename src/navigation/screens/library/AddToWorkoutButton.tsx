import { useNavigation } from "@react-navigation/native";
import ListPlus from "lucide-react-native/icons/list-plus";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Button, Group, Row, useToast } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import { saveTemplate } from "../../../store/profile/thunks";
import type { AppThunk } from "../../../store/types";
import { addExercises } from "../../../store/workout/planThunks";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { createDefaultItem } from "../../../training/templates/templates";
import type { Template } from "../../../training/types";
import { TemplateSheet } from "../journal/TemplateSheet";

/** Adds `exercise` to the active workout, to a custom workout or to a new one. */
export function AddToWorkoutButton({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const navigation = useNavigation();
  const write = useWrite();
  const toast = useToast();
  const getWorkoutName = useWorkoutName();
  const activeWorkout = useAppSelector(selectActiveWorkout)?.workout;
  const hasTemplates = useAppSelector(selectCustomTemplates).length > 0;
  const [isChoosing, setIsChoosing] = useState(false);
  const item = createDefaultItem(exercise);

  function openNewWorkout(): void {
    setIsChoosing(false);
    navigation.navigate("TemplateEditor", { draft: { items: [item] } });
  }

  async function saveAddition(addition: AppThunk, name: string): Promise<void> {
    setIsChoosing(false);
    if (await write(addition)) toast(t("addTo.added", { name }));
  }

  function addToTemplate(template: Template): void {
    // As in the editor, a changed plan becomes the user's own workout.
    const changes = { plannedFrom: null, items: [...template.items, item] };
    void saveAddition(saveTemplate({ ...template, ...changes }), template.name);
  }

  const otherChoices = (
    <Group>
      {activeWorkout && (
        <Row
          icon={Play}
          label={t("addTo.active")}
          hint={getWorkoutName(activeWorkout)}
          onPress={() =>
            void saveAddition(
              addExercises([exercise.id]),
              getWorkoutName(activeWorkout),
            )
          }
        />
      )}
      <Row icon={Plus} label={t("new")} onPress={openNewWorkout} />
    </Group>
  );

  return (
    <>
      <Button
        variant="outlined"
        size="medium"
        icon={ListPlus}
        label={t("addTo.action")}
        onPress={
          activeWorkout || hasTemplates
            ? () => setIsChoosing(true)
            : openNewWorkout
        }
      />
      {isChoosing && (
        <TemplateSheet
          isCustomOnly
          title={t("addTo.action")}
          header={otherChoices}
          onPick={addToTemplate}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
