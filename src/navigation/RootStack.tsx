import type { StaticParamList } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { useAppSelector } from "../store/hooks";
import { selectIsOnboarded } from "../store/profile/selectors";
import { Onboarding } from "./onboarding/Onboarding";
import { About } from "./screens/about/About";
import { Licences } from "./screens/about/Licences";
import { Program } from "./screens/programs/Program";
import { ProgramFinish } from "./screens/programs/ProgramFinish";
import { Programs } from "./screens/programs/Programs";
import { RotationEditor } from "./screens/programs/RotationEditor";
import { ExerciseDetail } from "./screens/library/ExerciseDetail";
import { ExerciseEditor } from "./screens/library/ExerciseEditor";
import { MuscleGroups } from "./screens/muscleGroups/MuscleGroups";
import { MyWorkouts } from "./screens/customWorkouts/MyWorkouts";
import { ReorderWorkouts } from "./screens/customWorkouts/ReorderWorkouts";
import { TemplateEditor } from "./screens/customWorkouts/TemplateEditor";
import { Pairing } from "./screens/pairing/Pairing";
import { LogWorkout } from "./screens/journal/LogWorkout";
import { WorkoutDetail } from "./screens/journal/WorkoutDetail";
import { BodyWeight } from "./screens/bodyWeight/BodyWeight";
import { ExerciseHistory } from "./screens/records/ExerciseHistory";
import { Recap } from "./screens/recap/Recap";
import { Records } from "./screens/records/Records";
import { Preview } from "./screens/preview/Preview";
import { Routines } from "./screens/routines/Routines";
import { SavedSwaps } from "./screens/settings/SavedSwaps";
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
        Program,
        ProgramFinish,
        Programs,
        RotationEditor,
        SavedSwaps,
        ExerciseDetail: {
          screen: ExerciseDetail,
          options: CHART_SCREEN_OPTIONS,
        },
        ExerciseEditor,
        MyWorkouts,
        ReorderWorkouts,
        TemplateEditor,
        WorkoutDetail,
        LogWorkout,
        Recap,
        BodyWeight: { screen: BodyWeight, options: CHART_SCREEN_OPTIONS },
        Records,
        ExerciseHistory: {
          screen: ExerciseHistory,
          options: CHART_SCREEN_OPTIONS,
        },
        Import,
        Routines,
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
