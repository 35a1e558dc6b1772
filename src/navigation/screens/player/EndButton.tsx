import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { Button, useConfirm, type ButtonProps } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import { loadWorkoutReport } from "../../../store/progress/reads";
import type { RootState } from "../../../store/types";
import { discardWorkoutIfEmpty } from "../../../store/workout/lifeThunks";
import { skipRest } from "../../../store/workout/planThunks";
import {
  selectLiveWorkout,
  selectTally,
} from "../../../store/workout/selectors";
import { useOpenSummary } from "./useOpenSummary";

export function EndButton({ style }: Pick<ButtonProps, "style">): ReactElement {
  const { t } = useTranslation("player");
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const openSummary = useOpenSummary();
  const confirm = useConfirm();
  const write = useWrite();

  async function skipRestAndOpenSummary(): Promise<void> {
    const live = selectLiveWorkout(store.getState());
    if (!live) return;
    if (live.plan.restDeadline === null || (await write(skipRest())))
      await openSummary(live.workout.id);
  }

  async function endWorkout(): Promise<void> {
    const live = selectLiveWorkout(store.getState());
    if (!live) return;
    const hasSets = live.sets.length > 0;
    // The Summary's data loads while the user reads the question.
    void dispatch(loadWorkoutReport(live.workout.id));
    const hasUnloggedReps = Boolean(selectTally(store.getState())?.counted);
    const message = t(hasSets ? "endMessage" : "endEmptyMessage");
    const agreed = await confirm({
      title: t("endTitle"),
      message: hasUnloggedReps ? `${message} ${t("endUnloggedReps")}` : message,
      confirmLabel: t("endConfirm"),
      cancelLabel: t("keepGoing"),
      destructive: !hasSets,
    });
    if (!agreed) return;
    // The sensor can log a first set while the question is open.
    if (!hasSets && !(await write(discardWorkoutIfEmpty()))) return;
    await skipRestAndOpenSummary();
  }

  return (
    <Button
      variant="dangerPlain"
      size="small"
      label={t("end")}
      style={style}
      onPress={() => void endWorkout()}
    />
  );
}
