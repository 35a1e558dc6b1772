import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { Button, useConfirm, type ButtonProps } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import { loadWorkoutReport } from "../../../store/history/reads";
import type { RootState } from "../../../store/types";
import { controlTimer } from "../../../store/workout/draftThunks";
import { discardWorkoutIfEmpty } from "../../../store/workout/lifecycleThunks";
import { skipRest } from "../../../store/workout/restThunks";
import {
  selectActiveWorkout,
  selectSensedDraft,
} from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE } from "../../../theme";
import { usePauseFollowAlong } from "./followAlong/hooks";
import { useOpenSummary } from "./useOpenSummary";

export function EndButton({ style }: Pick<ButtonProps, "style">): ReactElement {
  const { t } = useTranslation("player");
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const openSummary = useOpenSummary();
  const confirm = useConfirm();
  const write = useWrite();
  const [isEnding, setIsEnding] = useState(false);
  usePauseFollowAlong(isEnding);

  async function skipRestAndOpenSummary(): Promise<void> {
    const activeWorkout = selectActiveWorkout(store.getState());
    if (!activeWorkout) return;
    if (activeWorkout.plan.rest === null || (await write(skipRest())))
      await openSummary(activeWorkout.workout.id);
  }

  async function endWorkout(): Promise<void> {
    const activeWorkout = selectActiveWorkout(store.getState());
    if (!activeWorkout) return;
    const hasSets = activeWorkout.sets.length > 0;
    // The Summary's data loads while the user reads the question.
    void dispatch(loadWorkoutReport(activeWorkout.workout.id));
    const hasUnloggedReps = Boolean(selectSensedDraft(store.getState())?.count);
    const message = t(hasSets ? "endMessage" : "endEmptyMessage");
    const agreed = await confirm({
      title: t("endTitle"),
      message: hasUnloggedReps ? `${message} ${t("endUnloggedReps")}` : message,
      confirmLabel: t("endConfirm"),
      cancelLabel: t("keepGoing"),
      destructive: !hasSets,
    });
    if (!agreed) return;
    await dispatch(controlTimer("timerStopped"));
    // The sensor can log a first set while the question is open.
    if (!hasSets && !(await write(discardWorkoutIfEmpty()))) return;
    await skipRestAndOpenSummary();
  }

  return (
    <Button
      variant="dangerPlain"
      size="small"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      label={t("end")}
      style={style}
      onPress={() => {
        setIsEnding(true);
        void endWorkout().finally(() => setIsEnding(false));
      }}
    />
  );
}
