import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MeasureStepper } from "../../../components/workout/MeasureStepper";
import { SetFieldsCard } from "../../../components/workout/SetFields";
import { WeightStepper } from "../../../components/workout/WeightStepper";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { enterValues } from "../../../store/workout/draftThunks";
import {
  selectCountingDraft,
  selectRunningTimer,
  selectSetValues,
  type UpcomingSet,
} from "../../../store/workout/selectors";
import { getAmount, getMeasure } from "../../../training/measures";
import { DialNotice, InterruptionNotice } from "./SetNotices";
import { SetTimerCard } from "./SetTimerCard";

/** A sensor count starts at 0, so the hint then shows the target. */
function useSensorHint({ exercise, target }: UpcomingSet): string | null {
  const { t } = useTranslation("sensorStatus");
  const total = useAppSelector((state) => selectCountingDraft(state)?.count);
  if (total === undefined) return null;
  return exercise.perSide
    ? t("repsHint.perSide", { target: getAmount(target), total })
    : t("repsHint.bothSides", { target: getAmount(target) });
}

function DraftFields({ set }: { set: UpcomingSet }): ReactNode {
  const dispatch = useAppDispatch();
  const values = useAppSelector(selectSetValues);
  const hint = useSensorHint(set);
  if (!values) return null;
  return (
    <SetFieldsCard
      measureField={
        <MeasureStepper
          size="large"
          inputKey={String(set.id)}
          exercise={set.exercise}
          value={getMeasure(values)}
          onChange={(measure) => void dispatch(enterValues(measure))}
          {...(hint !== null && { hint })}
        />
      }
      weightField={
        <WeightStepper
          size="large"
          inputKey={String(set.id)}
          exercise={set.exercise}
          value={values.weightKg}
          onChange={(weightKg) => void dispatch(enterValues({ weightKg }))}
        />
      }
    />
  );
}

export function SetEntry({ set }: { set: UpcomingSet }): ReactNode {
  const timer = useAppSelector(selectRunningTimer);
  if (timer) return <SetTimerCard timer={timer} />;
  return (
    <>
      <DialNotice set={set} />
      <InterruptionNotice />
      <DraftFields set={set} />
    </>
  );
}
