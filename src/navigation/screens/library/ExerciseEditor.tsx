import type { StaticScreenProps } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Button, Screen, TextField, useToast } from "../../../components";
import { ExerciseTraitFields } from "../../../components/exercise/ExerciseTraitFields";
import { NameAndGroupFields } from "../../../components/exercise/NameAndGroupFields";
import { useExerciseForm } from "../../../components/exercise/useExerciseForm";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomExercise } from "../../../store/library/selectors";
import { saveCustomExercise } from "../../../store/library/thunks";

export function ExerciseEditor({
  route,
}: StaticScreenProps<
  { exerciseId?: string; name?: string } | undefined
>): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const write = useWrite();
  const toast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const savedExercise = useAppSelector((state) =>
    selectCustomExercise(state, route.params?.exerciseId),
  );
  const form = useExerciseForm({
    savedExercise,
    initialName: route.params?.name,
  });
  const leaveScreen = useLeaveGuard(form.hasChanges);

  function scrollToFirstError(): void {
    if (form.hasValidNameAndGroup) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  async function saveExercise(): Promise<void> {
    const exercise = form.validateValues();
    if (!exercise) return scrollToFirstError();
    if (!(await write(saveCustomExercise(exercise)))) return;
    if (!savedExercise) toast(t("editor.added"));
    leaveScreen();
  }

  return (
    <Screen
      title={t(route.params?.exerciseId ? "editor.edit" : "editor.new")}
      scrollRef={scrollRef}
      footer={
        <Button label={t("common:save")} onPress={() => void saveExercise()} />
      }
    >
      <NameAndGroupFields form={form} autoFocus={!savedExercise} />
      <ExerciseTraitFields form={form} />
      <TextField
        label={t("editor.cues")}
        hint={t("editor.cuesHint")}
        multiline
        value={form.values.cueText}
        error={form.errors.cueText}
        onChangeText={(cueText) => form.updateValues({ cueText })}
      />
    </Screen>
  );
}
