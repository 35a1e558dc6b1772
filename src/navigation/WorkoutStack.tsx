import { StackActions, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { waitForLatestWorkouts } from "../store/history/reads";
import { selectEnrollments } from "../store/programs/selectors";
import { selectHasActiveWorkout } from "../store/workout/selectors";
import { isInProgress } from "../training/programs/enrollment";
import { Player } from "./screens/player/Player";
import { Summary } from "./screens/summary/Summary";

/** Keeps the screen awake, and closes with the workout. */
function WhileWorkingOut({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isWorkoutActive = useAppSelector(selectHasActiveWorkout);
  const enrollments = useAppSelector(selectEnrollments);
  const [idsInProgress] = useState(() =>
    enrollments.filter(isInProgress).map(({ id }) => id),
  );
  const finished = enrollments.find(
    ({ id, status }) => status === "completed" && idsInProgress.includes(id),
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isWorkoutActive) return;
    let isCancelled = false;
    // Home would otherwise appear with the previous workout as the latest.
    void dispatch(waitForLatestWorkouts()).then(() => {
      if (isCancelled) return;
      navigation.dispatch(StackActions.popTo("Tabs"));
      if (finished)
        navigation.navigate("ProgramFinish", {
          programId: finished.programId,
          enrollmentId: finished.id,
        });
    });
    return () => {
      isCancelled = true;
    };
  }, [isWorkoutActive, finished, dispatch, navigation]);

  return children;
}

export const WorkoutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, animation: "none" },
  layout: ({ children }) => <WhileWorkingOut>{children}</WhileWorkingOut>,
  screens: { Player, Summary },
});
