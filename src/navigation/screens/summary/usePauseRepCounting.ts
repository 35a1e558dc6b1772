import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useAppDispatch } from "../../../store/hooks";
import { countingPaused, countingResumed } from "../../../store/sensor/slice";

/** Pauses the sensor's counting while the screen is focused, so that putting the dumbbell away logs no set. */
export function usePauseRepCounting(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(countingPaused());
      return () => void dispatch(countingResumed());
    }, [dispatch]),
  );
}
