import { standardSteps } from "../../src/catalog/dials";
import { changeSets } from "../../src/db/changeSets";
import { readProfile } from "../../src/db/profile";
import type { Sql } from "../../src/db/sql";
import { insertWorkouts } from "../../src/db/workouts";
import type { Services } from "../../src/services/types";
import { DEFAULT_PROFILE } from "../../src/store/setup/selectors";
import { toKg } from "../../src/training/weights";
import { sampleHistory, type SampleOptions } from "./generate";

/** Adds a made-up history on the profile's dial, through the app's own write path. */
export async function writeSampleHistory(
  sql: Sql,
  services: Pick<Services, "now" | "newId">,
  size: Pick<SampleOptions, "setCount" | "seed">,
): Promise<void> {
  const { dumbbellModel, units } = (await readProfile(sql)) ?? DEFAULT_PROFILE;
  const history = sampleHistory({
    ...size,
    now: services.now(),
    dial: standardSteps(dumbbellModel, units).map((step) => toKg(step, units)),
    newId: () => services.newId(),
  });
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
