import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import {
  AddCard,
  Button,
  Field,
  Screen,
  TextField,
  useAttempt,
  useToast,
  useUndoToast,
} from "../../../components";
import { MultiExercisePickerSheet } from "../../../components/exercise";
import { MuscleGroupField } from "../../../components/exercise/MuscleGroupField";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useAppDispatch } from "../../../store/hooks";
import { saveTemplate } from "../../../store/profile/thunks";
import { space } from "../../../theme";
import { MAX_NAME_LENGTH } from "../../../training/profile/customExercises";
import { TemplateItems } from "./TemplateItems";
import {
  useTemplateForm,
  type FormItem,
  type TemplateEditorParams,
} from "./useTemplateForm";
import { useTemplateSummary } from "./useTemplateSummary";

export function TemplateEditor({
  route,
}: StaticScreenProps<TemplateEditorParams | undefined>): ReactElement {
  const { t } = useTranslation(["customWorkouts", "library", "common"]);
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const showUndoToast = useUndoToast();
  const scroller = useAnimatedRef<ScrollView>();
  const {
    name,
    items,
    template,
    hasChanges,
    change,
    addExercises,
    insertItem,
  } = useTemplateForm(route.params);
  const summary = useTemplateSummary(template.items);
  const leave = useLeaveGuard(hasChanges);
  const [isPicking, setIsPicking] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const isEmpty = items.length === 0;

  function removeItem(item: FormItem): void {
    const index = items.findIndex(({ id }) => id === item.id);
    change({ items: items.filter(({ id }) => id !== item.id) });
    showUndoToast(t("exerciseRemoved"), () => insertItem(index, item));
  }

  async function submitForm(): Promise<void> {
    setShowsErrors(true);
    if (!template.name || isEmpty) return scroller.current?.scrollTo({ y: 0 });
    await dispatch(saveTemplate(template));
    toast(t("saved"));
    leave();
  }

  return (
    <Screen
      title={t(route.params?.templateId ? "edit" : "new")}
      subtitle={isEmpty ? undefined : summary}
      scrollRef={scroller}
      footer={
        <Button
          label={t("common:save")}
          onPress={() => void attempt(submitForm())}
        />
      }
    >
      <TextField
        label={t("library:name")}
        placeholder={t("namePlaceholder")}
        value={name}
        maxLength={Math.max(MAX_NAME_LENGTH, name.length)}
        error={
          showsErrors && !template.name ? t("library:nameError.missing") : null
        }
        onChangeText={(typed) => change({ name: typed })}
      />
      <Field
        label={t("exercises")}
        error={showsErrors && isEmpty ? t("noExercises") : null}
      >
        <View style={styles.items}>
          {!isEmpty && (
            <TemplateItems
              items={items}
              scroller={scroller}
              onChange={(changed) => change({ items: changed })}
              onRemove={removeItem}
            />
          )}
          <AddCard
            label={t("addExercise")}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </Field>
      <MuscleGroupField
        value={template.muscleGroup}
        onChange={(chosenGroup) => change({ chosenGroup })}
      />
      {isPicking && (
        <MultiExercisePickerSheet
          title={t("addExercise")}
          onPick={(exercises) => {
            addExercises(exercises);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ items: { gap: space.sm } });
