import { useAttempt } from "../../../components";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/profile/selectors";
import {
  updateProfile,
  type ProfileAnswers,
} from "../../../store/profile/thunks";
import type { Profile } from "../../../training/types";

/** The saved profile in Settings, or the draft of one in onboarding. */
export interface ProfileEditor<Result = unknown> {
  profile: Profile;
  change: (patch: ProfileAnswers) => Result;
}

/** Its `change` resolves to whether the patch was saved. */
export function useProfileEditor(): ProfileEditor<Promise<boolean>> {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return {
    profile: useAppSelector(selectProfile),
    change: (patch) => attempt(dispatch(updateProfile(patch))),
  };
}
