import type { Listen } from "../types";
import { setupChanged } from "./slice";

/** The profile is the truth. The flags let a launch pick its language before the database is open. */
export function mirrorFlags(listen: Listen): void {
  listen({
    actionCreator: setupChanged,
    effect: async ({ payload: { profile } }, { extra: { services } }) => {
      if (profile === undefined) return;
      await (profile
        ? services.flags.write({ language: profile.language, onboarded: true })
        : services.flags.clear());
    },
  });
}
