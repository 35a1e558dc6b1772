import {
  DEFAULT_SCHEDULE,
  type Schedule,
} from "../../training/schedule/schedule";
import { insertRows, upsertRows, type Sql } from "../sql";

type SettingsRow = Record<Exclude<keyof Schedule, "weekdays">, number>;

const SETTINGS_TABLE = {
  key: ["id"],
  columns: [
    "id",
    "reminderMinute",
    "remindsToTrain",
    "remindsToSave",
    "hasAnsweredOffer",
  ],
} as const;

export async function readSchedule(sql: Sql): Promise<Schedule> {
  const [row] = await sql.all<SettingsRow>("SELECT * FROM reminder_settings");
  if (!row) return DEFAULT_SCHEDULE;
  const days = await sql.all<{ weekday: number }>(
    "SELECT weekday FROM training_days ORDER BY weekday",
  );
  return {
    weekdays: days.map(({ weekday }) => weekday),
    reminderMinute: row.reminderMinute,
    remindsToTrain: row.remindsToTrain === 1,
    remindsToSave: row.remindsToSave === 1,
    hasAnsweredOffer: row.hasAnsweredOffer === 1,
  };
}

export async function writeSchedule(
  sql: Sql,
  { weekdays, ...settings }: Schedule,
): Promise<void> {
  await upsertRows(sql, "reminder_settings", SETTINGS_TABLE, [
    { id: 1, ...settings },
  ]);
  await sql.run("DELETE FROM training_days");
  await insertRows(
    sql,
    "training_days",
    ["weekday"],
    weekdays.map((weekday) => ({ weekday })),
  );
}
