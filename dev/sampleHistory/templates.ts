import { BUILT_IN_WORKOUTS } from "../../src/catalog/workouts";
import type { Sql } from "../../src/db/sql";
import { writeTemplate } from "../../src/db/templates/templates";
import { fromCatalogItems } from "../../src/training/templates/templates";

/** Writes copies of the built-in workouts, all in the first muscle group's list. */
export async function writeSampleTemplates(
  sql: Sql,
  templateCount: number,
): Promise<void> {
  for (let index = 0; index < templateCount; index++) {
    const workout = BUILT_IN_WORKOUTS[index % BUILT_IN_WORKOUTS.length];
    await writeTemplate(sql, {
      id: `sample-template-${index}`,
      name: `Workout ${index + 1}`,
      muscleGroup: "chest",
      plannedFrom: null,
      items: fromCatalogItems(workout?.items ?? []),
    });
  }
}
