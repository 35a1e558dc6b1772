import type { Instant } from "../../training/types";
import { insertRows, type Sql } from "../sql";

export interface PairedDevice {
  id: string;
  name: string;
  lastSeenAt: Instant;
  batteryPct: number | null;
}

export async function readPairedDevice(sql: Sql): Promise<PairedDevice | null> {
  const [device] = await sql.all<PairedDevice>("SELECT * FROM paired_device");
  return device ?? null;
}

export function deletePairedDevice(sql: Sql): Promise<void> {
  return sql.run("DELETE FROM paired_device");
}

export async function writePairedDevice(
  sql: Sql,
  device: PairedDevice,
): Promise<void> {
  await deletePairedDevice(sql);
  await insertRows(
    sql,
    "paired_device",
    ["id", "name", "lastSeenAt", "batteryPct"],
    [device],
  );
}

/** A null battery level keeps the last known one. */
export function markDeviceSeen(
  sql: Sql,
  now: Instant,
  batteryPct: number | null,
): Promise<void> {
  return sql.run(
    "UPDATE paired_device SET lastSeenAt = ?, batteryPct = coalesce(?, batteryPct)",
    [now, batteryPct],
  );
}
