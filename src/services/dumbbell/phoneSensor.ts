import { File, Paths } from "expo-file-system";
import { PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";
import type { Logger } from "../logger/types";
import {
  createBleDumbbellSensor,
  type BleDumbbellSensor,
} from "./bleDumbbellSensor";
import { androidPermission, createIosPermission } from "./permission";

export function createPhoneDumbbellSensor(logger: Logger): BleDumbbellSensor {
  return createBleDumbbellSensor({
    createManager: () => new BleManager(),
    permission:
      Platform.OS === "android"
        ? androidPermission(PermissionsAndroid, Platform.Version)
        : createIosPermission(new File(Paths.cache, "bluetooth-requested")),
    now: Date.now,
    logger,
  });
}
