// The Bluetooth SIG's Battery Service.
export const BATTERY_SERVICE = "0000180f-0000-1000-8000-00805f9b34fb";
export const BATTERY_LEVEL = "00002a19-0000-1000-8000-00805f9b34fb";

/** Values above 100 are reserved. */
export function decodeBatteryLevel(packet: DataView): number | null {
  if (packet.byteLength !== 1) return null;
  const percent = packet.getUint8(0);
  return percent <= 100 ? percent : null;
}
