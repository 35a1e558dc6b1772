import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { playerFocusChanged } from "../../../store/sensor/slice";

/** Tells the store whether the Player is focused, since the dumbbell logs nothing on other screens. */
export function useReportFocus(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(playerFocusChanged(true));
      return () => void dispatch(playerFocusChanged(false));
    }, [dispatch]),
  );
}
