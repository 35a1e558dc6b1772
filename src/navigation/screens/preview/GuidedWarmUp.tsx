import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { PlannedExercise } from "../../../training/types";

export function GuidedWarmUp({
  moves,
}: {
  moves: readonly PlannedExercise[];
}): ReactElement {
  const { t } = useTranslation("fitting");
  const getExercise = useAppSelector(selectExerciseGetter);
  const names = moves.map(({ exerciseId }) => getExercise(exerciseId).name);
  return (
    <Banner
      icon={Flame}
      title={t("warmUp.label")}
      message={names.join(" · ")}
    />
  );
}
