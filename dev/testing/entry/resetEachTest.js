import AsyncStorage from "@react-native-async-storage/async-storage";
import { Paths } from "expo-file-system";
import { Alert } from "react-native";
import { phone, resetPhone } from "./phone";

// WebAssembly compiles on real timers.
beforeAll(() => phone.sql.exec(""));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 13, 12) });
  jest.clearAllMocks();
  jest.spyOn(Alert, "alert").mockImplementation();
  resetPhone();
  await AsyncStorage.clear();
  for (const entry of Paths.cache.list()) entry.delete();
});
