import { File, Paths } from "expo-file-system";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleDumbbellSensor } from "./bleDumbbellSensor";
import { androidPermission, createIosPermission } from "./permission";
import type { DumbbellSensor } from "./types";

export function createPhoneDumbbellSensor(): DumbbellSensor {
  return createBleDumbbellSensor({
    createManager: () => new BleManager(),
    permission:
      Platform.OS === "android"
        ? androidPermission(PermissionsAndroid, Platform.Version)
        : createIosPermission(new File(Paths.cache, "bluetooth-requested")),
    now: Date.now,
  });
}
