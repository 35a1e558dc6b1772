import { selectProfile } from "../profile/selectors";
import type { RootState } from "../types";

export type HealthSwitch = "on" | "off" | "denied" | "unavailable";

/** The profile keeps the user's wish through a refusal, so sync returns with the permission. */
export function selectHealthSwitch(state: RootState): HealthSwitch {
  const { access } = state.health;
  if (access === "unavailable") return "unavailable";
  if (!selectProfile(state).healthSync) return "off";
  return access === "denied" ? "denied" : "on";
}
