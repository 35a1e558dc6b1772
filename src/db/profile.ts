import type { DumbbellModel, Units } from "../catalog/types";
import type { Profile } from "../training/types";
import { groupBy } from "../utils/collections";
import { insertRows, upsertRows, type Sql } from "./sql";

/** Steps that the user entered in place of a model's own, in `units`. */
export interface OwnDial {
  model: DumbbellModel;
  units: Units;
  steps: number[];
}

type Switch = "healthSync" | "hasBench" | "voiceCoach";

const PROFILE_TABLE = {
  key: ["id"],
  columns: [
    "id",
    "units",
    "language",
    "dumbbellModel",
    "bodyWeightKg",
    "healthSync",
    "restDefaultSec",
    "experience",
    "hasBench",
    "voiceCoach",
  ],
} as const;

export async function readProfile(sql: Sql): Promise<Profile | null> {
  const [row] = await sql.all<Omit<Profile, Switch> & Record<Switch, number>>(
    "SELECT * FROM profile",
  );
  if (!row) return null;
  return {
    ...row,
    healthSync: row.healthSync === 1,
    hasBench: row.hasBench === 1,
    voiceCoach: row.voiceCoach === 1,
  };
}

export function writeProfile(sql: Sql, profile: Profile): Promise<void> {
  return upsertRows(sql, "profile", PROFILE_TABLE, [profile]);
}

export async function readOwnDials(sql: Sql): Promise<OwnDial[]> {
  const rows = await sql.all<Omit<OwnDial, "steps"> & { step: number }>(
    "SELECT * FROM own_dial_steps ORDER BY model, units, step",
  );
  return [...groupBy(rows, (row) => row.model + row.units).values()].map(
    (dial) => ({
      model: dial[0].model,
      units: dial[0].units,
      steps: dial.map((row) => row.step),
    }),
  );
}

/** No steps puts the model's own back. */
export async function writeOwnDial(
  sql: Sql,
  { model, units, steps }: OwnDial,
): Promise<void> {
  await sql.run("DELETE FROM own_dial_steps WHERE model = ? AND units = ?", [
    model,
    units,
  ]);
  await insertRows(
    sql,
    "own_dial_steps",
    ["model", "units", "step"],
    steps.map((step) => ({ model, units, step })),
  );
}
