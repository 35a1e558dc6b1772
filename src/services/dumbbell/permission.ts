import type { Permission, PermissionsAndroid } from "react-native";

export interface BluetoothPermission {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  request(): Promise<unknown>;
}

const ANDROID_12 = 31;

/** iOS prompts when the manager is created, and reports a refusal as the radio's state. */
export const IOS_PERMISSION: BluetoothPermission = {
  isGranted: async () => true,
  request: async () => undefined,
};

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
