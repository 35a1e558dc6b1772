import fc from "fast-check";
import { toKg } from "../../training/equipment/weights";
import { decodeBatteryLevel } from "./battery";
import { toPacket } from "./packets";
import { DIAL, REP } from "./profile";

const packet = (hex) => toPacket(Buffer.from(hex, "hex").toString("base64"));

test("decodes the documented examples", () => {
  expect(DIAL.decode(packet("00dc05"), 1000)).toEqual({
    type: "weight",
    weightKg: 15,
    ts: 1000,
  });
  expect(DIAL.decode(packet("01ca08"), 1000).weightKg).toBe(toKg(22.5, "lb"));
  expect(REP.decode(packet("08002800"), 1000)).toEqual({
    type: "rep",
    repCount: 8,
    ts: 960,
  });
  expect(decodeBatteryLevel(packet("52"))).toBe(82);
});

test.each(["", "00dc", "00dc0500", "02dc05", "000000", "00ffff"])(
  "drops the dial packet '%s'",
  (hex) => {
    expect(DIAL.decode(packet(hex), 0)).toBeNull();
  },
);

test("no bytes make a decoder throw, or give an impossible reading", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.uint8Array({ maxLength: 5 }),
        fc.uint8Array({ maxLength: 512, size: "max" }),
      ),
      (bytes) => {
        const view = packet(Buffer.from(bytes).toString("hex"));
        const weightKg = DIAL.decode(view, 0)?.weightKg ?? 1;
        expect(weightKg > 0 && weightKg <= 100).toBe(true);
        expect(REP.decode(view, 0)?.ts ?? 0).toBeLessThanOrEqual(0);
        expect(decodeBatteryLevel(view) ?? 0).toBeLessThanOrEqual(100);
      },
    ),
    { seed: 6, numRuns: 2000 },
  );
});
