import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, type ReactElement } from "react";
import { notesChanged, noteWorkout } from "../../../store/history/notes";
import { useAppDispatch } from "../../../store/hooks";
import type { AppThunk } from "../../../store/types";
import type { Workout } from "../../../training/types";
import { WorkoutNote } from "../summary/WorkoutNote";

/** Stores each keystroke, and refreshes the queries that hold notes once, when its screen is left. */
export function SavedWorkoutNote({
  workout,
}: {
  workout: Workout;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isEditedRef = useRef(false);

  useFocusEffect(
    useCallback(
      () => () => {
        if (isEditedRef.current) dispatch(notesChanged());
        isEditedRef.current = false;
      },
      [dispatch],
    ),
  );

  function saveNote(note: string): AppThunk {
    isEditedRef.current = true;
    return noteWorkout(workout.id, note);
  }

  return <WorkoutNote stored={workout.note} save={saveNote} />;
}
