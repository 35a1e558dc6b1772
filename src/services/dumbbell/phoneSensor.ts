import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import { createBleDumbbellSensor } from "./bleDumbbellSensor";
import { androidPermission, IOS_PERMISSION } from "./permission";
import type { DumbbellSensor } from "./types";

export function createPhoneDumbbellSensor(): DumbbellSensor {
  return createBleDumbbellSensor({
    createManager: () => new BleManager(),
    permission:
      Platform.OS === "android"
        ? androidPermission(PermissionsAndroid, Platform.Version)
        : IOS_PERMISSION,
    now: Date.now,
  });
}
