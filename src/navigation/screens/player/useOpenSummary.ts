import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useAppDispatch } from "../../../store/hooks";
import { loadWorkoutReport } from "../../../store/history/reads";

/** The report loads first, so that the Summary renders once, with its records. */
export function useOpenSummary(): (workoutId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<{ Summary: undefined }>>();
  return async (workoutId) => {
    await dispatch(loadWorkoutReport(workoutId));
    if (navigation.isFocused()) navigation.navigate("Summary");
  };
}
