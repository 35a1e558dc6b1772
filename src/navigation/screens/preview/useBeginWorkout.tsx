import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { Dialog, useConfirm } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import type { AppThunk, RootState } from "../../../store/types";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../../../store/workout/lifeThunks";
import type { Outline } from "../../../store/workout/outline";
import { selectLiveWorkout } from "../../../store/workout/selectors";
import type { Suggested } from "../../../store/workout/trainer";
import type { LiveWorkout } from "../../../training/types";

interface BeginWorkout {
  begin: (outline: Outline, suggestions?: Suggested[]) => void;
  /** Asks what becomes of a workout that is already in progress. */
  conflictDialog: ReactNode;
}

export function useBeginWorkout(): BeginWorkout {
  const { t } = useTranslation(["workouts", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useWrite();
  const nameOf = useWorkoutName();
  const store = useStore<RootState>();
  const [waiting, setWaiting] = useState<Outline | null>(null);
  // Selected only for the dialog, so that Start does not re-render the screens that it closes.
  const live = useAppSelector((state) => waiting && selectLiveWorkout(state));

  /** The Player lies straight on the tabs, so that minimising it reveals them. */
  function openPlayer(): void {
    setWaiting(null);
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          { key: "Workout", name: "Workout" },
        ],
      }),
    );
  }

  async function startAndOpen(
    outline: Outline,
    suggestions?: Suggested[],
  ): Promise<void> {
    if (await write(startWorkout(outline, suggestions))) openPlayer();
  }

  /** Closing the other workout can change the suggestions, so they are read again. */
  async function closeAndStart(
    closeOther: AppThunk,
    outline: Outline,
  ): Promise<void> {
    setWaiting(null);
    if (await write(closeOther)) await startAndOpen(outline);
  }

  function finishAndStart(
    { workout, plan }: LiveWorkout,
    outline: Outline,
  ): Promise<void> {
    // When an unfinished challenge day is started again, the new workout completes it.
    const keepDayOpen =
      workout.challengeDay === outline.challengeDay &&
      plan.currentItemId !== null;
    return closeAndStart(saveWorkout({ keepDayOpen }), outline);
  }

  async function discardAndStart(outline: Outline): Promise<void> {
    const agreed =
      live?.sets.length === 0 ||
      (await confirm({
        title: t("conflict.discardTitle"),
        message: t("conflict.discardMessage"),
        confirmLabel: t("common:discard"),
        destructive: true,
      }));
    if (agreed) await closeAndStart(discardWorkout(), outline);
  }

  return {
    begin: (outline, suggestions) =>
      selectLiveWorkout(store.getState())
        ? setWaiting(outline)
        : void startAndOpen(outline, suggestions),
    conflictDialog: live && waiting && (
      <Dialog
        title={t("conflict.title")}
        message={`${nameOf(live.workout)} · ${t("common:setCount", { count: live.sets.length })}`}
        onClose={() => setWaiting(null)}
        actions={[
          { label: t("conflict.resume"), onPress: openPlayer },
          ...(live.sets.length > 0
            ? [
                {
                  label: t("conflict.finish"),
                  onPress: () => void finishAndStart(live, waiting),
                },
              ]
            : []),
          {
            label: t("conflict.discard"),
            variant: "dangerPlain",
            onPress: () => void discardAndStart(waiting),
          },
          {
            label: t("common:cancel"),
            variant: "plain",
            onPress: () => setWaiting(null),
          },
        ]}
      />
    ),
  };
}
