import { z } from "zod";
import { DUMBBELL_MODELS, LANGUAGES, UNITS } from "../../src/catalog/types";
import { openDatabase } from "../../src/db/database";
import type { Sql } from "../../src/db/sql";
import type { Services } from "../../src/services/types";
import { standIns } from "../standIns";
import { HEALTH_ANSWERS } from "../standIns/health";

const LaunchParameters = z
  .object({
    model: z.enum(DUMBBELL_MODELS),
    units: z.enum(UNITS),
    lang: z.enum(LANGUAGES),
    history: z.coerce.number().int().min(0),
    health: z.enum(HEALTH_ANSWERS),
  })
  .partial();
export type LaunchParameters = z.infer<typeof LaunchParameters>;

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
    if ((await sql.all("SELECT 1 FROM profile")).length > 0) return;
    await sql.run(
      "INSERT INTO profile VALUES (?, ?, ?, ?, NULL, ?, 60, 'beginner', 1, 0)",
      [
        services.newId(),
        parameters.units ?? services.device.units,
        parameters.lang ?? null,
        parameters.model ?? "manual_a",
        parameters.health ? 1 : 0,
      ],
    );
  });
  // From here a reload is a plain restart, even after "Delete all my data".
  history.replaceState(null, "", location.pathname);
}
