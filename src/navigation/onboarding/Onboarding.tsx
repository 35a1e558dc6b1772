import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "../../hooks/useServices";
import { useWrite } from "../../hooks/useWrite";
import { useLocalePreview } from "../../shell/UserLocale";
import { DEFAULT_PROFILE } from "../../store/profile/selectors";
import {
  completeOnboarding,
  type ProfileAnswers,
} from "../../store/profile/thunks";
import { AboutYouStep } from "./AboutYouStep";
import { EquipmentStep } from "./EquipmentStep";
import { HealthStep } from "./HealthStep";
import { ModelStep } from "./ModelStep";
import { UnitsStep } from "./UnitsStep";
import { WelcomeStep } from "./WelcomeStep";

const STEPS = [
  WelcomeStep,
  UnitsStep,
  ModelStep,
  EquipmentStep,
  HealthStep,
  AboutYouStep,
];
const LAST_INDEX = STEPS.length - 1;

/** Each step is a route, so that it slides in and goes back with the system's gesture. */
const Stack = createNativeStackNavigator<{ Step: { index: number } }>();

export function Onboarding(): ReactElement {
  const { device } = useServices();
  const write = useWrite();
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  const [profile, setProfile] = useState({
    ...DEFAULT_PROFILE,
    units: device.units,
  });
  useLocalePreview({
    language: profile.language ?? device.language,
    units: profile.units,
  });

  function saveProfile(lastAnswers?: ProfileAnswers): void {
    void write(completeOnboarding({ ...profile, ...lastAnswers }));
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Step" initialParams={{ index: 0 }}>
        {({ route, navigation }) => {
          const { index } = route.params;
          const CurrentStep = STEPS[index] ?? WelcomeStep;
          return (
            <CurrentStep
              profile={profile}
              change={(patch) =>
                setProfile((draft) => ({ ...draft, ...patch }))
              }
              flow={{
                step: index,
                total: LAST_INDEX,
                next:
                  index < LAST_INDEX
                    ? () => navigation.push("Step", { index: index + 1 })
                    : saveProfile,
              }}
            />
          );
        }}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
