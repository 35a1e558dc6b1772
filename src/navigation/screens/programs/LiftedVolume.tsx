import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { Workout } from "../../../training/types";
import { sumBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";

interface LiftedVolumeProps {
  workouts: readonly Workout[];
  isCompleted?: boolean;
}

export function LiftedVolume({
  workouts,
  isCompleted,
}: LiftedVolumeProps): ReactNode {
  const { t } = useTranslation("programs");
  const format = useFormat();
  const volumeKg = sumBy(workouts, (workout) => workout.volumeKg);
  if (volumeKg === 0) return null;
  const volume = preventLineBreaks(format.volume(volumeKg));
  return (
    <Text variant="bodySmall" tone="muted">
      {t(isCompleted ? "liftedInTotal" : "lifted", { volume })}
    </Text>
  );
}
