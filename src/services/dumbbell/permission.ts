import type { File } from "expo-file-system";
import type { Permission, PermissionsAndroid } from "react-native";

export interface BluetoothPermission {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  request(): Promise<unknown>;
}

const ANDROID_12 = 31;

/**
 * iOS prompts when the manager is created, and the library cannot read the
 * permission without one. `markerFile` records that the prompt was shown on this
 * phone, so it must be excluded from device backups, which include the pairing.
 * A refusal is reported as the radio's state.
 */
export function createIosPermission(
  markerFile: Pick<File, "exists" | "create">,
): BluetoothPermission {
  // Keeps Bluetooth usable for this launch if `markerFile` cannot be written.
  let wasRequested = false;
  return {
    isGranted: async () => wasRequested || markerFile.exists,
    async request() {
      wasRequested = true;
      markerFile.create({ overwrite: true });
    },
  };
}

/** Android's radio state ignores permissions, so they are checked apart. */
export function androidPermission(
  library: Pick<PermissionsAndroid, "check" | "requestMultiple">,
  apiLevel: number,
): BluetoothPermission {
  const needed: Permission[] =
    apiLevel >= ANDROID_12
      ? [
          "android.permission.BLUETOOTH_SCAN",
          "android.permission.BLUETOOTH_CONNECT",
        ]
      : ["android.permission.ACCESS_FINE_LOCATION"];
  return {
    async isGranted() {
      const granted = await Promise.all(
        needed.map((name) => library.check(name)),
      );
      return granted.every(Boolean);
    },
    request: () => library.requestMultiple(needed),
  };
}
