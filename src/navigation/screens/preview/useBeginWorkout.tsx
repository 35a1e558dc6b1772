import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";
import { Dialog, useConfirm } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { selectProvisionalSets } from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import { selectCanKeepDayOpen } from "../../../store/programs/selectors";
import { selectCountedSet } from "../../../store/sensor/countedSet";
import type { AppThunk, RootState } from "../../../store/types";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../../../store/workout/lifecycleThunks";
import type { WorkoutDraft } from "../../../store/templates/workoutDraft";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { completeSet } from "../../../store/workout/setThunks";
import type { Suggestion } from "../../../store/workout/trainer";
import { KeepDayOpenDialog } from "../programs/KeepDayOpenDialog";

interface BeginWorkout {
  begin: (draft: WorkoutDraft, suggestions?: Suggestion[]) => void;
  /** Asks what becomes of a workout that is already in progress. */
  conflictDialog: ReactNode;
}

export function useBeginWorkout(): BeginWorkout {
  const { t } = useTranslation(["workouts", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useWrite();
  const getWorkoutName = useWorkoutName();
  const store = useStore<RootState>();
  const [pendingDraft, setPendingDraft] = useState<WorkoutDraft | null>(null);
  const [asksKeepOpen, setAsksKeepOpen] = useState(false);
  // Selected only for the dialog, so that Start does not re-render the screens that it closes.
  const activeWorkout = useAppSelector(
    (state) => pendingDraft && selectActiveWorkout(state),
  );
  const hasProvisionalSets = useAppSelector(
    (state) => pendingDraft !== null && selectProvisionalSets(state).length > 0,
  );

  /** The Player lies straight on the tabs, so that minimising it reveals them. */
  function openPlayer(screen: "Player" | "Summary" = "Player"): void {
    setPendingDraft(null);
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [
          ...state.routes.slice(0, 1),
          {
            key: "Workout",
            name: "Workout",
            params:
              screen === "Summary" ? { screen, initial: false } : undefined,
          },
        ],
      }),
    );
  }

  async function startAndOpen(
    draft: WorkoutDraft,
    suggestions?: Suggestion[],
  ): Promise<void> {
    if (await write(startWorkout(draft, suggestions))) openPlayer();
  }

  /** Closing the other workout can change the suggestions, so they are read again. */
  async function closeAndStart(
    closeOther: AppThunk,
    draft: WorkoutDraft,
  ): Promise<void> {
    setPendingDraft(null);
    setAsksKeepOpen(false);
    if (await write(closeOther)) await startAndOpen(draft);
  }

  async function finishAndStart(draft: WorkoutDraft): Promise<void> {
    const counted = selectCountedSet(store.getState());
    if (counted && !(await write(completeSet(counted.set.id)))) return;
    // The Summary shows the paced sets that the user has yet to confirm.
    if (hasProvisionalSets) openPlayer("Summary");
    else if (selectCanKeepDayOpen(store.getState())) setAsksKeepOpen(true);
    else void closeAndStart(saveWorkout(), draft);
  }

  async function discardAndStart(draft: WorkoutDraft): Promise<void> {
    const isConfirmed =
      activeWorkout?.sets.length === 0 ||
      (await confirm({
        title: t("conflict.discardTitle"),
        message: t("conflict.discardMessage"),
        confirmLabel: t("common:discard"),
        destructive: true,
      }));
    if (isConfirmed) await closeAndStart(discardWorkout(), draft);
  }

  return {
    begin: (draft, suggestions) =>
      selectActiveWorkout(store.getState())
        ? setPendingDraft(draft)
        : void startAndOpen(draft, suggestions),
    conflictDialog:
      activeWorkout &&
      pendingDraft &&
      (asksKeepOpen ? (
        <KeepDayOpenDialog
          day={activeWorkout.workout.programDay}
          onAnswer={(keepDayOpen) =>
            void closeAndStart(saveWorkout({ keepDayOpen }), pendingDraft)
          }
          onClose={() => setAsksKeepOpen(false)}
        />
      ) : (
        <Dialog
          title={t("conflict.title")}
          message={`${getWorkoutName(activeWorkout.workout)} · ${t("common:setCount", { count: activeWorkout.sets.length })}`}
          onClose={() => setPendingDraft(null)}
          actions={[
            { label: t("conflict.resume"), onPress: () => openPlayer() },
            ...(activeWorkout.sets.length > 0
              ? [
                  {
                    label: t(
                      hasProvisionalSets
                        ? "conflict.review"
                        : "conflict.finish",
                    ),
                    onPress: () => void finishAndStart(pendingDraft),
                  },
                ]
              : []),
            {
              label: t("conflict.discard"),
              variant: "dangerPlain",
              onPress: () => void discardAndStart(pendingDraft),
            },
            {
              label: t("common:cancel"),
              variant: "plain",
              onPress: () => setPendingDraft(null),
            },
          ]}
        />
      )),
  };
}
