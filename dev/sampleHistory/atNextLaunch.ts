import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { openDatabase } from "../../src/db/database";
import type { Services } from "../../src/services/types";
import { writeSampleHistory } from ".";

const KEY = "standIns.sampleSets";

/** The running app owns the one connection, so the sets are added during a restart. */
export async function restartWithSampleSets(setCount: number): Promise<void> {
  await AsyncStorage.setItem(KEY, String(setCount));
  await reloadAppAsync();
}

export function withRequestedSampleSets(services: Services): Services {
  return {
    ...services,
    async connectSql() {
      const connection = await services.connectSql();
      const setCount = Number(await AsyncStorage.getItem(KEY));
      if (setCount > 0) {
        await AsyncStorage.removeItem(KEY);
        const database = await openDatabase(connection);
        await database.write((sql) =>
          writeSampleHistory(sql, services, { setCount }),
        );
      }
      return connection;
    },
  };
}
