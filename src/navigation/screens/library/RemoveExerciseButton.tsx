import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, useAttempt, useConfirm } from "../../../components";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  checkHistory,
  removeCustomExercise,
} from "../../../store/library/thunks";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import type { CustomExercise } from "../../../training/types";

export function RemoveExerciseButton({
  exercise: { id, name },
}: {
  exercise: CustomExercise;
}): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const workouts = useAppSelector(selectCustomTemplates)
    .filter(({ items }) => items.some((item) => item.exerciseId === id))
    .map((template) => template.name)
    .join(", ");

  async function remove(): Promise<void> {
    const question = (await dispatch(checkHistory(id)))
      ? {
          title: t("remove.archiveTitle", { name }),
          message: t("remove.archiveMessage"),
          confirmLabel: t("remove.archive"),
        }
      : {
          title: t("deleteTitle", { name }),
          message: workouts
            ? t("remove.inWorkouts", { workouts })
            : t("remove.unused"),
          confirmLabel: t("common:delete"),
          destructive: true,
        };
    if (!(await confirm(question))) return;
    await dispatch(removeCustomExercise(id));
    navigation.goBack();
  }

  return (
    <Button
      variant="dangerPlain"
      size="medium"
      label={t("remove.action")}
      onPress={() => void attempt(remove())}
    />
  );
}
