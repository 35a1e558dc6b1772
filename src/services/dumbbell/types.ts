import type { SensorEvent } from "../../training/sensor/sensorEvents";

/** What stands between the app and a dumbbell. */
export type SensorErrorKind =
  | "denied"
  | "bluetoothOff"
  | "locationOff"
  | "noBluetooth"
  | "unsupported"
  | "unreachable";

export class SensorError extends Error {
  constructor(readonly errorKind: SensorErrorKind) {
    super(`The dumbbell is out of reach: ${errorKind}`);
  }
}

export interface NearbyDumbbell {
  id: string;
  name: string;
  /** In dBm. */
  rssi: number | null;
}

export type Connection =
  | { status: "disconnected" | "connecting" | "connected" }
  | { status: "reconnecting"; errorKind: SensorErrorKind };

type Unsubscribe = () => void;

/** `scan` and `connect` reject with a `SensorError`. Nothing else rejects. */
export interface DumbbellSensor {
  /** The one call that prompts. A refusal shows in whatever is tried next. */
  requestPermission(): Promise<void>;
  /** Reports dumbbells, perhaps repeatedly, until `signal` aborts. */
  scan(
    onFound: (dumbbell: NearbyDumbbell) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Tries once. After a success the connection heals itself until `disconnect`. */
  connect(id: string): Promise<void>;
  /** Keeps trying a dumbbell paired earlier. Calling it again cuts a wait short. */
  reconnect(id: string): void;
  disconnect(): Promise<void>;
  /** A percentage, or null if no connected dumbbell tells it. */
  battery(): Promise<number | null>;
  /** Every connection opens with the dial's weight, just before it is announced. */
  onEvent(listener: (event: SensorEvent) => void): Unsubscribe;
  onConnectionChange(listener: (connection: Connection) => void): Unsubscribe;
  onBatteryChange(listener: (percent: number) => void): Unsubscribe;
  onBluetoothReady(listener: () => void): Unsubscribe;
}
