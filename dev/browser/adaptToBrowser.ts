import { getLocales } from "expo-localization";
import { readLocalePreferences } from "../../src/services/device/localePreferences";
import type { Services } from "../../src/services/types";
import { standIns } from "../standIns";
import { standInSystemUi } from "../standIns/systemUi";
import { panelOpen } from "../panel/panelOpen";
import { browserFiles } from "./browserFiles";
import { applyLaunchParameters } from "./launchParameters";
import { isDatabaseLocked } from "./SecondTabNotice";

/** Replaces what works in a phone's development build but not in a browser. */
export function adaptToBrowser(services: Services): Services {
  return {
    ...services,
    async connectSql() {
      const sql = await services.connectSql().catch((error: unknown) => {
        isDatabaseLocked.set(true);
        throw error;
      });
      // A browser has no shared memory for SQLite, so WAL mode needs an exclusive lock.
      await sql.exec("PRAGMA locking_mode = EXCLUSIVE");
      await applyLaunchParameters(sql, services);
      return sql;
    },
    device: {
      ...services.device,
      // The library's web calendar numbers weekdays unlike its phone ones.
      ...readLocalePreferences({ getLocales, getCalendars: () => [] }),
      openSettings: async () => panelOpen.set(true),
      announce: standIns.lastAnnouncement.set,
      clearCache: async () => standIns.shareSheet.shown.set(null),
    },
    health: {
      ...services.health,
      openSettings: async () => panelOpen.set(true),
    },
    haptics: {
      ...services.haptics,
      tick: () =>
        standIns.hapticTickCount.set(standIns.hapticTickCount.get() + 1),
    },
    systemUi: standInSystemUi,
    sharing: standIns.shareSheet,
    files: browserFiles,
  };
}
