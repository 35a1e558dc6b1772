// Everything that depends on the dumbbell's firmware. See docs/dumbbell-profile.md.
import type { SensorEvent } from "../../training/sensor/sensorEvents";
import type { Instant } from "../../training/types";
import { toKg } from "../../training/equipment/weights";

export interface Channel {
  uuid: string;
  /** Null for a malformed packet. */
  decode(packet: DataView, receivedAt: Instant): SensorEvent | null;
}

const UNIT_CODES = ["kg", "lb"] as const;
const HEAVIEST_KG = 100;
const LITTLE_ENDIAN = true;

export const DUMBBELL_SERVICE = "7cc80001-0642-468c-9c90-3a24fed292c1";

export const DIAL: Channel = {
  uuid: "7cc80002-0642-468c-9c90-3a24fed292c1",
  decode(packet, receivedAt) {
    if (packet.byteLength !== 3) return null;
    const units = UNIT_CODES[packet.getUint8(0)];
    if (!units) return null;
    const weightKg = toKg(packet.getUint16(1, LITTLE_ENDIAN) / 100, units);
    if (weightKg === 0 || weightKg > HEAVIEST_KG) return null;
    return { type: "weight", weightKg, ts: receivedAt };
  },
};

export const REP: Channel = {
  uuid: "7cc80003-0642-468c-9c90-3a24fed292c1",
  decode(packet, receivedAt) {
    if (packet.byteLength !== 4) return null;
    return {
      type: "rep",
      repCount: packet.getUint16(0, LITTLE_ENDIAN),
      ts: receivedAt - packet.getUint16(2, LITTLE_ENDIAN),
    };
  },
};

/** One that only calls itself a dumbbell is listed too, so that its owner learns why it will not pair. */
export function looksLikeDumbbell(
  name: string,
  advertisedServices: readonly string[],
): boolean {
  return (
    advertisedServices.includes(DUMBBELL_SERVICE) || /dumbbell/i.test(name)
  );
}
