import type { StaticParamList } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { useAppSelector } from "../store/hooks";
import { selectIsOnboarded } from "../store/setup/selectors";
import { Onboarding } from "./onboarding/Onboarding";
import { About } from "./screens/about/About";
import { Licences } from "./screens/about/Licences";
import { Challenge } from "./screens/challenge/Challenge";
import { ChallengeFinish } from "./screens/challenge/ChallengeFinish";
import { ExerciseDetail } from "./screens/library/ExerciseDetail";
import { ExerciseEditor } from "./screens/library/ExerciseEditor";
import { MuscleGroups } from "./screens/muscleGroups/MuscleGroups";
import { MyWorkouts } from "./screens/ownWorkouts/MyWorkouts";
import { TemplateEditor } from "./screens/ownWorkouts/TemplateEditor";
import { Pairing } from "./screens/pairing/Pairing";
import { LogWorkout } from "./screens/journal/LogWorkout";
import { WorkoutDetail } from "./screens/journal/WorkoutDetail";
import { ExerciseHistory } from "./screens/records/ExerciseHistory";
import { Records } from "./screens/records/Records";
import { Preview } from "./screens/preview/Preview";
import { StandingSwaps } from "./screens/settings/StandingSwaps";
import { Import } from "./screens/transfer/Import";
import { Restore } from "./screens/transfer/Restore";
import { Tabs } from "./Tabs";
import { WorkoutStack } from "./WorkoutStack";

/** From iOS 26, a swipe anywhere goes back, which conflicts with dragging on a chart. */
const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

function useIsOnboarded(): boolean {
  return useAppSelector(selectIsOnboarded);
}

function useIsNewUser(): boolean {
  return !useIsOnboarded();
}

function getAnimation(
  routeName: string,
  isMotionReduced: boolean,
): NativeStackNavigationOptions["animation"] {
  if (isMotionReduced) return "fade";
  return routeName === "Workout" ? "slide_from_bottom" : "default";
}

// A screen that is in both groups closes when one group gives way to the other.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    NewUser: {
      if: useIsNewUser,
      screens: {
        Onboarding,
        Restore,
      },
    },
    Onboarded: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        About,
        Licences,
        Pairing,
        MuscleGroups,
        Preview,
        Workout: {
          screen: WorkoutStack,
          options: { gestureEnabled: false },
        },
        Challenge,
        ChallengeFinish,
        StandingSwaps,
        ExerciseDetail: {
          screen: ExerciseDetail,
          options: CHART_SCREEN_OPTIONS,
        },
        ExerciseEditor,
        MyWorkouts,
        TemplateEditor,
        WorkoutDetail,
        LogWorkout,
        Records,
        ExerciseHistory: {
          screen: ExerciseHistory,
          options: CHART_SCREEN_OPTIONS,
        },
        Import,
        Restore,
      },
    },
  },
}).with(function MotionAwareStack({ Navigator }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Navigator
      screenOptions={({ route }) => ({
        animation: getAnimation(route.name, isMotionReduced),
      })}
    />
  );
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
