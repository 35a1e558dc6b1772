import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MuscleGroup } from "../../../catalog/types";
import { Banner } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import {
  selectDial,
  selectExerciseGetter,
  selectProfile,
} from "../../../store/profile/selectors";
import type { PlannedExercise } from "../../../training/types";
import {
  getWarmUpWeight,
  WARM_UP_AREA,
} from "../../../training/workout/warmUp";
import { preventLineBreaks } from "../../../utils/text";

interface WarmUpProps {
  muscleGroup: MuscleGroup;
  firstExercise: PlannedExercise;
}

export function WarmUp({
  muscleGroup,
  firstExercise: { exerciseId, sets },
}: WarmUpProps): ReactElement {
  const { t } = useTranslation("trainer");
  const format = useFormat();
  const dial = useAppSelector(selectDial);
  const exercise = useAppSelector(selectExerciseGetter)(exerciseId);
  const [firstSet] = sets;
  const { sparedAreas } = useAppSelector(selectProfile);
  // The whole-body text asks for squats.
  const area =
    muscleGroup === "full_body" && sparedAreas.includes("knee")
      ? "lower"
      : WARM_UP_AREA[muscleGroup];

  function formatLightSet(): string {
    if (firstSet?.kind !== "working" || exercise.metric !== "reps") return "";
    if (exercise.loadType === "bodyweight" || exercise.loadType === "assisted")
      return "";
    if (firstSet.weightKg === 0) return "";
    const weightKg = getWarmUpWeight(
      firstSet.weightKg,
      exercise,
      dial,
      format.units,
    );
    return weightKg === undefined
      ? t("warmUp.emptyHanded")
      : t("warmUp.lightSet", {
          weight: preventLineBreaks(format.weight(weightKg)),
        });
  }

  return (
    <Banner
      icon={Flame}
      title={t("warmUp.title")}
      message={`${t(`warmUp.${area}`)} ${formatLightSet()}`.trim()}
    />
  );
}
