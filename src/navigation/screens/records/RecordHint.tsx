import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useExerciseRecordsQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectPlayerSensorStatus } from "../../../store/sensor/playerStatus";
import {
  selectActiveWorkout,
  selectSetValues,
  type UpcomingSet,
} from "../../../store/workout/selectors";
import { findRecordInReach } from "../../../training/history/recordTargets";

interface RecordHintProps {
  /** The current set of the workout in progress. */
  set: UpcomingSet;
  /** Shown while no record is in reach. */
  fallback?: ReactNode;
}

/** A badge that says what would make `set` a record, if that is within two reps of its target. */
export function RecordHint({ set, fallback }: RecordHintProps): ReactNode {
  const { t } = useTranslation("records");
  const format = useFormat();
  const workoutId = useAppSelector(
    (state) => selectActiveWorkout(state)?.workout.id,
  );
  // A dial that has yet to be turned shows the previous exercise's weight.
  const weightKg = useAppSelector((state) =>
    selectPlayerSensorStatus(state) === "dialMismatch"
      ? set.weightKg
      : (selectSetValues(state)?.weightKg ?? set.weightKg),
  );
  const { currentData: records } = useExerciseRecordsQuery(set.exercise.id);
  const isMeantToBeEasy =
    set.item.reasonCode === "easy_day" || set.exercise.category !== "strength";
  if (!records || !workoutId || isMeantToBeEasy) return fallback;

  const record = findRecordInReach(records, { ...set, weightKg }, workoutId);
  if (!record) return fallback;
  return (
    <Badge
      testID="record-hint"
      tone="record"
      icon={Star}
      label={
        record === "weight"
          ? t("recordWeight")
          : t("inReach", { amount: format.amount(record) })
      }
    />
  );
}
