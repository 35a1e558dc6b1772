import { getStandardSteps } from "../../src/catalog/dials";
import { changeSets } from "../../src/db/history/changeSets";
import { readProfile } from "../../src/db/profile/profile";
import { upsertRows, type Sql } from "../../src/db/sql";
import { insertWorkouts } from "../../src/db/history/workouts";
import type { Services } from "../../src/services/types";
import { DEFAULT_PROFILE } from "../../src/store/profile/selectors";
import { toKg } from "../../src/training/equipment/weights";
import { createBodyWeights } from "./createBodyWeights";
import { generateSampleHistory, type SampleOptions } from "./generate";

/** Adds a made-up history on the profile's dial, through the app's own write path. */
export async function writeSampleHistory(
  sql: Sql,
  services: Pick<Services, "now" | "newId">,
  options: Pick<SampleOptions, "setCount" | "seed" | "hasNotes">,
): Promise<void> {
  const { dumbbellModel, units } = (await readProfile(sql)) ?? DEFAULT_PROFILE;
  const history = generateSampleHistory({
    ...options,
    now: services.now(),
    dial: getStandardSteps(dumbbellModel, units).map((step) =>
      toKg(step, units),
    ),
    newId: () => services.newId(),
  });
  await upsertRows(
    sql,
    "body_weights",
    { key: ["day"], columns: ["day", "weightKg"] },
    createBodyWeights(history.map(({ workout }) => workout.localDay)),
  );
  await insertWorkouts(
    sql,
    history.map(({ workout }) => workout),
  );
  await changeSets(
    sql,
    history.map(({ workout, sets }) => ({ workoutId: workout.id, put: sets })),
    { cause: "transfer" },
  );
}
