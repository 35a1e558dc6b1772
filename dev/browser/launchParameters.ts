import { z } from "zod";
import { DUMBBELL_MODELS, LANGUAGES, UNITS } from "../../src/catalog/types";
import { openDatabase } from "../../src/db/database";
import { readProfile, writeProfile } from "../../src/db/profile/profile";
import type { Sql } from "../../src/db/sql";
import type { Services } from "../../src/services/types";
import { DEFAULT_PROFILE } from "../../src/store/profile/selectors";
import {
  BENCH_KINDS,
  DUMBBELL_COUNTS,
  SPARED_AREAS,
  WORKOUT_MINUTES,
} from "../../src/training/equipment/restrictions";
import { writeSampleHistory } from "../sampleHistory";
import { writeSampleTemplates } from "../sampleHistory/templates";
import { standIns } from "../standIns";
import { HEALTH_ANSWERS } from "../standIns/health";

const LaunchParameters = z
  .object({
    model: z.enum(DUMBBELL_MODELS),
    units: z.enum(UNITS),
    lang: z.enum(LANGUAGES),
    dumbbells: z.coerce.number().pipe(z.literal(DUMBBELL_COUNTS)),
    bench: z.enum(BENCH_KINDS),
    minutes: z.coerce
      .number()
      .int()
      .min(WORKOUT_MINUTES.min)
      .max(WORKOUT_MINUTES.max),
    spare: z
      .string()
      .transform((list) => list.split(",").filter(Boolean))
      .pipe(z.array(z.enum(SPARED_AREAS))),
    history: z.coerce.number().int().min(0),
    workouts: z.coerce.number().int().min(0),
    seed: z.coerce.number().int(),
    notes: z.stringbool(),
    health: z.enum(HEALTH_ANSWERS),
  })
  .partial();
export type LaunchParameters = z.input<typeof LaunchParameters>;

/** Sets up an empty database as the page's address asks. */
export async function applyLaunchParameters(
  connection: Sql,
  services: Services,
): Promise<void> {
  const parameters = LaunchParameters.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  if (Object.keys(parameters).length === 0) return;

  if (parameters.health) {
    standIns.health.setAnswer(parameters.health);
    await standIns.health.requestPermission();
  }
  const database = await openDatabase(connection);
  await database.write(async (sql) => {
    if (await readProfile(sql)) return;
    await writeProfile(sql, {
      ...DEFAULT_PROFILE,
      id: services.newId(),
      units: parameters.units ?? services.device.units,
      language: parameters.lang ?? null,
      dumbbellModel: parameters.model ?? DEFAULT_PROFILE.dumbbellModel,
      dumbbellCount: parameters.dumbbells ?? DEFAULT_PROFILE.dumbbellCount,
      bench: parameters.bench ?? DEFAULT_PROFILE.bench,
      workoutMinutes: parameters.minutes ?? DEFAULT_PROFILE.workoutMinutes,
      sparedAreas: parameters.spare ?? DEFAULT_PROFILE.sparedAreas,
      healthSync: parameters.health !== undefined,
    });
    await writeSampleTemplates(sql, parameters.workouts ?? 0);
    await writeSampleHistory(sql, services, {
      setCount: parameters.history ?? 0,
      seed: parameters.seed,
      hasNotes: parameters.notes,
    });
  });
  // From here a reload is a plain restart, even after "Delete all my data".
  history.replaceState(null, "", location.pathname);
}
