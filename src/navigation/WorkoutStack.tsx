import { StackActions, useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState, type ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { waitForLatestWorkouts } from "../store/progress/reads";
import { selectEnrollment } from "../store/setup/selectors";
import { selectHasLiveWorkout } from "../store/workout/selectors";
import { Player } from "./screens/player/Player";
import { Summary } from "./screens/summary/Summary";

/** Keeps the screen awake, and closes with the workout. */
function WhileWorkingOut({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLive = useAppSelector(selectHasLiveWorkout);
  const enrollment = useAppSelector(selectEnrollment);
  const [wasInChallenge] = useState(enrollment?.status === "active");
  const finishedId =
    wasInChallenge && enrollment?.status === "completed" ? enrollment.id : null;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    if (isLive) return;
    let isCancelled = false;
    // Home would otherwise appear with the previous workout as the latest.
    void dispatch(waitForLatestWorkouts()).then(() => {
      if (isCancelled) return;
      navigation.dispatch(StackActions.popTo("Tabs"));
      if (finishedId)
        navigation.navigate("ChallengeFinish", { enrollmentId: finishedId });
    });
    return () => {
      isCancelled = true;
    };
  }, [isLive, finishedId, dispatch, navigation]);

  return children;
}

export const WorkoutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false, animation: "none" },
  layout: ({ children }) => <WhileWorkingOut>{children}</WhileWorkingOut>,
  screens: { Player, Summary },
});
