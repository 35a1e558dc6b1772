import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useServices } from "../../../hooks/useServices";
import { selectFollowAlongStatus } from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import { selectHasPendingSensorInput } from "../../../store/sensor/selectors";
import { selectDropSetDeadline } from "../../../store/sensor/setEnd";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { isPlanFinished } from "../../../training/workout/plan";
import { useOpenSummary } from "./useOpenSummary";

/**
 * Opens the Summary once after the final set, so that the user can come back to
 * add a set. If the dial was turned down, it first waits for a drop set.
 */
export function useSummaryAfterFinalSet(): void {
  const openSummary = useOpenSummary();
  const services = useServices();
  const isFocused = useIsFocused();
  const hasOpened = useRef(false);
  const finishedWorkoutId = useAppSelector((state) => {
    const activeWorkout = selectActiveWorkout(state);
    const isWaiting = selectFollowAlongStatus(state) === "waiting";
    return activeWorkout && isPlanFinished(activeWorkout) && !isWaiting
      ? activeWorkout.workout.id
      : null;
  });
  const opensAt = useAppSelector((state) =>
    finishedWorkoutId === null ? null : selectDropSetDeadline(state),
  );
  // The weight change that logs the final set affects the deadline only once it is consumed.
  const canOpen =
    useAppSelector(
      (state) =>
        finishedWorkoutId !== null && !selectHasPendingSensorInput(state),
    ) && isFocused;
  useEffect(() => {
    if (finishedWorkoutId === null) hasOpened.current = false;
    if (finishedWorkoutId === null || !canOpen || hasOpened.current) return;

    function openOnce(workoutId: string): void {
      hasOpened.current = true;
      void openSummary(workoutId);
    }

    if (opensAt === null) return openOnce(finishedWorkoutId);
    const timeout = setTimeout(
      () => openOnce(finishedWorkoutId),
      opensAt - services.now(),
    );
    return () => clearTimeout(timeout);
  }, [finishedWorkoutId, canOpen, opensAt, openSummary, services]);
}
