import { useState, type ReactElement } from "react";
import { useAttempt } from "../../components";
import { useServices } from "../../hooks/useServices";
import { useLocalePreview } from "../../shell/UserLocale";
import { useAppDispatch } from "../../store/hooks";
import { DEFAULT_PROFILE } from "../../store/setup/selectors";
import {
  completeOnboarding,
  type ProfileAnswers,
} from "../../store/setup/thunks";
import { AboutYouStep } from "./AboutYouStep";
import { HealthStep } from "./HealthStep";
import { ModelStep } from "./ModelStep";
import { UnitsStep } from "./UnitsStep";
import { WelcomeStep } from "./WelcomeStep";

const STEPS = [WelcomeStep, UnitsStep, ModelStep, HealthStep, AboutYouStep];
const LAST = STEPS.length - 1;

export function Onboarding(): ReactElement {
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [index, setIndex] = useState(0);
  const [profile, setProfile] = useState({
    ...DEFAULT_PROFILE,
    units: device.units,
  });
  useLocalePreview({
    language: profile.language ?? device.language,
    units: profile.units,
  });

  function next(lastAnswers?: ProfileAnswers): void {
    if (index < LAST) setIndex(index + 1);
    else
      void attempt(
        dispatch(completeOnboarding({ ...profile, ...lastAnswers })),
      );
  }

  const CurrentStep = STEPS[index] ?? WelcomeStep;
  return (
    <CurrentStep
      profile={profile}
      change={(patch) => setProfile((draft) => ({ ...draft, ...patch }))}
      flow={{ step: index, total: LAST, next, back: () => setIndex(index - 1) }}
    />
  );
}
