import type { StaticScreenProps } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { shallowEqual } from "react-redux";
import {
  Button,
  Screen,
  TextField,
  useAttempt,
  useToast,
} from "../../../components";
import { MuscleGroupField } from "../../../components/exercise/MuscleGroupField";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectOwnExercise } from "../../../store/library/selectors";
import { saveOwnExercise } from "../../../store/library/thunks";
import {
  selectExercises,
  selectOwnExercises,
} from "../../../store/setup/selectors";
import {
  cuesProblem,
  exerciseNameProblem,
  MAX_CUE_LENGTH,
  MAX_CUES,
  MAX_NAME_LENGTH,
  readCues,
} from "../../../training/ownExercises";
import { tidyName } from "../../../utils/text";

export function ExerciseEditor({
  route,
}: StaticScreenProps<
  { exerciseId?: string; name?: string } | undefined
>): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const dispatch = useAppDispatch();
  const services = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const scroller = useRef<ScrollView>(null);
  const offered = useAppSelector(selectExercises);
  const own = useAppSelector(selectOwnExercises);
  const saved = useAppSelector((state) =>
    selectOwnExercise(state, route.params?.exerciseId),
  );

  const [id] = useState(() => saved?.id ?? services.newId());
  const [initial] = useState({
    name: saved?.name ?? route.params?.name ?? "",
    muscleGroup: saved?.muscleGroup ?? null,
    cueText: saved?.cues.join("\n") ?? "",
  });
  const [form, setForm] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const leave = useLeaveGuard(!shallowEqual(form, initial));

  const { muscleGroup } = form;
  const name = tidyName(form.name);
  const cues = readCues(form.cueText);
  const nameError = exerciseNameProblem({ id, name }, [...offered, ...own]);
  const cuesError = cuesProblem(cues);

  async function save(): Promise<void> {
    setShowsErrors(true);
    if (nameError || !muscleGroup) return scroller.current?.scrollTo({ y: 0 });
    if (cuesError) return scroller.current?.scrollToEnd();
    await dispatch(
      saveOwnExercise({
        id,
        name,
        muscleGroup,
        cues,
        archived: saved?.archived ?? false,
      }),
    );
    if (!saved) toast(t("editor.added", { name }));
    leave();
  }

  return (
    <Screen
      title={t(route.params?.exerciseId ? "editor.edit" : "editor.new")}
      scrollRef={scroller}
      footer={
        <Button label={t("common:save")} onPress={() => void attempt(save())} />
      }
    >
      <TextField
        label={t("name")}
        value={form.name}
        maxLength={Math.max(MAX_NAME_LENGTH, initial.name.length)}
        autoFocus={!saved}
        error={showsErrors && nameError ? t(`nameError.${nameError}`) : null}
        onChangeText={(typed) => setForm({ ...form, name: typed })}
      />
      <MuscleGroupField
        value={muscleGroup}
        error={showsErrors && !muscleGroup ? t("editor.groupMissing") : null}
        onChange={(group) => setForm({ ...form, muscleGroup: group })}
      />
      <TextField
        label={t("editor.cues")}
        hint={t("editor.cuesHint")}
        multiline
        value={form.cueText}
        error={
          cuesError &&
          t(`editor.${cuesError}`, {
            cues: MAX_CUES,
            characters: MAX_CUE_LENGTH,
          })
        }
        onChangeText={(cueText) => setForm({ ...form, cueText })}
      />
    </Screen>
  );
}
