import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClock } from "../../../../hooks/useClock";
import { useFormat } from "../../../../hooks/useFormat";
import {
  selectFollowAlongStatus,
  selectPacedDraft,
  selectPacePosition,
  selectSensedPosition,
  selectSensedSet,
} from "../../../../store/followAlong/selectors";
import { useAppSelector } from "../../../../store/hooks";
import { selectTargetWeightKg } from "../../../../store/sensor/playerStatus";
import { selectSensedSetEnd } from "../../../../store/sensor/setEnd";
import {
  selectSetValues,
  type UpcomingSet,
} from "../../../../store/workout/selectors";
import { createSetResult, getMeasure } from "../../../../training/measures";
import { getLoggingCountdownSec } from "../../../../training/workout/followAlong";
import { TICK_MS } from "../clocks";
import { CountDisplay } from "./CountDisplay";

function PacedCount({ set }: { set: UpcomingSet }): ReactNode {
  const { t } = useTranslation(["coach", "activeSet"]);
  const format = useFormat();
  const values = useAppSelector(selectSetValues);
  const position = useAppSelector(selectPacePosition);
  const beatMs = useAppSelector(
    (state) => selectPacedDraft(state)?.pace.beatMs,
  );
  if (!values) return null;

  const target = getMeasure(values);
  if (position?.phase === "working" || position?.phase === "done") {
    const { displayedNumber, side, completedBeats } = position;
    const isTimed = target.metric === "duration";
    return (
      <CountDisplay
        heading={side && t(`activeSet:timer.side.${side}`)}
        value={
          isTimed
            ? format.clock(position.phase === "done" ? 0 : displayedNumber)
            : format.number(displayedNumber)
        }
        caption={t("ofTarget", { target: format.measure(target) })}
        beat={
          isTimed || !beatMs
            ? undefined
            : { index: completedBeats, lengthMs: beatMs }
        }
      />
    );
  }
  return (
    <CountDisplay
      isMuted
      heading={t(
        position?.phase === "switchingSides"
          ? "activeSet:timer.switchSides"
          : "activeSet:timer.getReady",
      )}
      value={position && format.number(position.displayedNumber)}
      caption={format.set(values, set.exercise.loadType)}
    />
  );
}

function SensedCount(): ReactNode {
  const { t } = useTranslation(["coach", "activeSet"]);
  const format = useFormat();
  const set = useAppSelector(selectSensedSet);
  const position = useAppSelector(selectSensedPosition);
  const targetKg = useAppSelector(selectTargetWeightKg);
  const setEnd = useAppSelector(selectSensedSetEnd);
  const countdownSec = useClock(
    (now) => (setEnd && getLoggingCountdownSec(setEnd, now)) ?? 0,
    TICK_MS,
  );
  if (!set || !position) return null;
  const { phase, side, displayedNumber, completedBeats } = position;

  function getHeading(): string | null {
    if (countdownSec > 0) return t("loggingIn", { seconds: countdownSec });
    if (phase === "switchingSides") return t("activeSet:timer.switchSides");
    return side && t(`activeSet:timer.side.${side}`);
  }

  return (
    <CountDisplay
      heading={getHeading()}
      value={format.number(displayedNumber)}
      caption={
        completedBeats === 0
          ? format.set(createSetResult(set.target, targetKg), "dumbbell")
          : t("ofTarget", { target: format.measure(set.target) })
      }
    />
  );
}

/** Replaces the fields while the coach or the dumbbell counts. */
export function HandsFreeCount({ set }: { set: UpcomingSet }): ReactNode {
  const status = useAppSelector(selectFollowAlongStatus);
  if (status === "sensing") return <SensedCount />;
  return status === "pacing" && <PacedCount set={set} />;
}
