import type { DumbbellModel, Units } from "../../catalog/types";
import type { Profile } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { insertRows, upsertRows, type Sql } from "../sql";

/** Steps that the user entered in place of a model's own, in `units`. */
export interface CustomDial {
  model: DumbbellModel;
  units: Units;
  steps: number[];
}

type Switch =
  | "healthSync"
  | "isCalendarFolded"
  | "guidedWarmUp"
  | "dialFreeSupersets"
  | "voiceCoach"
  | "followAlong"
  | "followAlongMuted"
  | "hasSeenPlateNotice";

/** Stored as JSON arrays. */
type List = "extraEquipment" | "sparedAreas";
type ProfileRow = Omit<Profile, Switch | List> &
  Record<Switch, number> &
  Record<List, string>;

const PROFILE_TABLE = {
  key: ["id"],
  columns: [
    "id",
    "units",
    "language",
    "dumbbellModel",
    "seenRecapWeek",
    "healthSync",
    "restDefaultSec",
    "experience",
    "isCalendarFolded",
    "dumbbellCount",
    "bench",
    "extraEquipment",
    "sparedAreas",
    "workoutMinutes",
    "guidedWarmUp",
    "dialFreeSupersets",
    "voiceCoach",
    "followAlong",
    "followAlongMuted",
    "tempo",
    "hasSeenPlateNotice",
  ],
} as const;

export async function readProfile(sql: Sql): Promise<Profile | null> {
  const [row] =
    await sql.all<ProfileRow>(`SELECT *, (SELECT weightKg FROM body_weights ORDER BY day DESC LIMIT 1) AS bodyWeightKg
     FROM profile`);
  if (!row) return null;
  return {
    ...row,
    healthSync: row.healthSync === 1,
    isCalendarFolded: row.isCalendarFolded === 1,
    extraEquipment: JSON.parse(row.extraEquipment) as Profile["extraEquipment"],
    sparedAreas: JSON.parse(row.sparedAreas) as Profile["sparedAreas"],
    guidedWarmUp: row.guidedWarmUp === 1,
    dialFreeSupersets: row.dialFreeSupersets === 1,
    voiceCoach: row.voiceCoach === 1,
    followAlong: row.followAlong === 1,
    followAlongMuted: row.followAlongMuted === 1,
    hasSeenPlateNotice: row.hasSeenPlateNotice === 1,
  };
}

export function writeProfile(sql: Sql, profile: Profile): Promise<void> {
  return upsertRows(sql, "profile", PROFILE_TABLE, [
    {
      ...profile,
      extraEquipment: JSON.stringify(profile.extraEquipment),
      sparedAreas: JSON.stringify(profile.sparedAreas),
    },
  ]);
}

export async function readCustomDials(sql: Sql): Promise<CustomDial[]> {
  const rows = await sql.all<Omit<CustomDial, "steps"> & { step: number }>(
    "SELECT * FROM custom_dial_steps ORDER BY model, units, step",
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
export async function writeCustomDial(
  sql: Sql,
  { model, units, steps }: CustomDial,
): Promise<void> {
  await sql.run("DELETE FROM custom_dial_steps WHERE model = ? AND units = ?", [
    model,
    units,
  ]);
  await insertRows(
    sql,
    "custom_dial_steps",
    ["model", "units", "step"],
    steps.map((step) => ({ model, units, step })),
  );
}
