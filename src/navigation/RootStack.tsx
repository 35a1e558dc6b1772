import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAppSelector } from "../store/hooks";
import { selectIsOnboarded } from "../store/setup/selectors";
import { Onboarding } from "./onboarding/Onboarding";
import { About } from "./screens/about/About";
import { Licences } from "./screens/about/Licences";
import { ExerciseDetail } from "./screens/library/ExerciseDetail";
import { ExerciseEditor } from "./screens/library/ExerciseEditor";
import { MyWorkouts } from "./screens/ownWorkouts/MyWorkouts";
import { TemplateEditor } from "./screens/ownWorkouts/TemplateEditor";
import { LogWorkout } from "./screens/journal/LogWorkout";
import { WorkoutDetail } from "./screens/journal/WorkoutDetail";
import { Records } from "./screens/records/Records";
import { Tabs } from "./Tabs";

function useIsOnboarded(): boolean {
  return useAppSelector(selectIsOnboarded);
}

function useIsNewUser(): boolean {
  return !useIsOnboarded();
}

// A screen that is in both groups closes when one group gives way to the other.
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    NewUser: {
      if: useIsNewUser,
      screens: {
        Onboarding,
      },
    },
    Onboarded: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        About,
        Licences,
        ExerciseDetail,
        ExerciseEditor,
        MyWorkouts,
        TemplateEditor,
        WorkoutDetail,
        LogWorkout,
        Records,
      },
    },
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
