import type * as Ble from "react-native-ble-plx";
import { SensorError, type SensorErrorKind } from "./types";

export type RadioState = `${Ble.State}`;
export type BleFailure = Pick<Ble.BleError, "errorCode">;
export type Advertisement = Pick<
  Ble.Device,
  "id" | "name" | "localName" | "rssi" | "serviceUUIDs"
>;
export type Listener<Value> = (
  error: BleFailure | null,
  value: Value | null,
) => void;
export type Reading = Pick<Ble.Characteristic, "value">;

type Call<Name extends keyof Ble.BleManager, Result = unknown> = (
  ...args: Parameters<Ble.BleManager[Name]>
) => Promise<Result>;

/** The part of react-native-ble-plx's manager that the adapter uses. */
export interface Manager {
  state: Call<"state", RadioState>;
  onStateChange(listener: (state: RadioState) => void): Ble.Subscription;
  startDeviceScan(
    services: Ble.UUID[] | null,
    options: Ble.ScanOptions | null,
    listener: Listener<Advertisement>,
  ): Promise<void>;
  destroy: Call<"destroy">;
  stopDeviceScan: Call<"stopDeviceScan">;
  connectToDevice: Call<"connectToDevice">;
  cancelDeviceConnection: Call<"cancelDeviceConnection">;
  onDeviceDisconnected(
    id: Ble.DeviceId,
    listener: () => void,
  ): Ble.Subscription;
  discoverAllServicesAndCharacteristicsForDevice: Call<"discoverAllServicesAndCharacteristicsForDevice">;
  readCharacteristicForDevice: Call<"readCharacteristicForDevice", Reading>;
  characteristicsForDevice: Call<
    "characteristicsForDevice",
    Pick<Ble.Characteristic, "uuid" | "isNotifiable">[]
  >;
  monitorCharacteristicForDevice(
    id: Ble.DeviceId,
    service: Ble.UUID,
    characteristic: Ble.UUID,
    listener: Listener<Reading>,
  ): Ble.Subscription;
}

// The library loads only on a phone, so its enums are repeated here and checked by type.
export const ERROR_CODES = {
  OperationCancelled: 2,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  LocationServicesDisabled: 601,
} as const satisfies Partial<typeof Ble.BleErrorCode>;

export const LOW_LATENCY_SCAN: Ble.ScanMode.LowLatency = 2;

const ERROR_KINDS = new Map<unknown, SensorErrorKind>([
  [ERROR_CODES.BluetoothUnsupported, "noBluetooth"],
  [ERROR_CODES.BluetoothUnauthorized, "denied"],
  [ERROR_CODES.BluetoothPoweredOff, "bluetoothOff"],
  [ERROR_CODES.ServiceNotFound, "unsupported"],
  [ERROR_CODES.LocationServicesDisabled, "locationOff"],
]);

export function getErrorCode(error: unknown): number | undefined {
  return (error as Partial<BleFailure> | undefined)?.errorCode;
}

export function getErrorKind(error: unknown): SensorErrorKind {
  if (error instanceof SensorError) return error.errorKind;
  return ERROR_KINDS.get(getErrorCode(error)) ?? "unreachable";
}
