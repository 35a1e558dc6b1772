import { findConsumedItems, type SavedWorkout } from "../training/planNext";
import type { Template, TemplateItem } from "../training/types";
import { groupBy } from "../utils/collections";
import { IN_LIST, insertRows, type Sql } from "./sql";

type ItemRow = Omit<TemplateItem, "weightOnce"> & {
  templateId: string;
  weightOnce: number;
};

const ITEM_COLUMNS = [
  "templateId",
  "exerciseId",
  "targetSets",
  "targetReps",
  "weightKg",
  "weightOnce",
] as const;

/** The user's templates in their order. The built-in ones are in the catalog. */
export async function readTemplates(sql: Sql): Promise<Template[]> {
  const templates = await sql.all<Omit<Template, "items" | "source">>(
    "SELECT id, name, muscleGroup, plannedFrom FROM templates ORDER BY position",
  );
  const items = groupBy(
    await sql.all<ItemRow>(
      `SELECT ${ITEM_COLUMNS.join()} FROM template_items ORDER BY position`,
    ),
    (item) => item.templateId,
  );
  return templates.map((template) => ({
    ...template,
    source: "user",
    items: (items.get(template.id) ?? []).map((item) => ({
      exerciseId: item.exerciseId,
      targetSets: item.targetSets,
      targetReps: item.targetReps,
      weightKg: item.weightKg,
      weightOnce: item.weightOnce === 1,
    })),
  }));
}

/** Adds a template at the end, or updates it. A plan replaces an earlier one from the same origin. */
export async function writeTemplate(
  sql: Sql,
  { id, name, muscleGroup, plannedFrom, items }: Omit<Template, "source">,
): Promise<void> {
  await sql.run("DELETE FROM templates WHERE plannedFrom = ? AND id <> ?", [
    plannedFrom,
    id,
  ]);
  await sql.run(
    `INSERT INTO templates (id, name, muscleGroup, plannedFrom, position)
     VALUES (?1, ?2, ?3, ?4, (SELECT coalesce(max(position), 0) + 1 FROM templates))
     ON CONFLICT (id) DO UPDATE SET name = ?2, muscleGroup = ?3, plannedFrom = ?4`,
    [id, name, muscleGroup, plannedFrom],
  );
  await sql.run("DELETE FROM template_items WHERE templateId = ?", [id]);
  await insertRows(
    sql,
    "template_items",
    [...ITEM_COLUMNS, "position"],
    items.map((item, position) => ({ ...item, templateId: id, position })),
  );
}

export function deleteTemplateRow(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM templates WHERE id = ?", [id]);
}

export function writeTemplateOrder(
  sql: Sql,
  ids: readonly string[],
): Promise<void> {
  return sql.run(
    `UPDATE templates SET position = ordered.key
     FROM json_each(?) AS ordered WHERE templates.id = ordered.value`,
    [JSON.stringify(ids)],
  );
}

/** Clears the planned weights of `templates` that `workout` consumed, so that the trainer suggests them. */
export async function releasePlannedWeights(
  sql: Sql,
  templates: readonly Template[],
  workout: SavedWorkout,
): Promise<void> {
  for (const template of templates) {
    const exerciseIds = findConsumedItems(template, workout).map(
      (item) => item.exerciseId,
    );
    if (exerciseIds.length === 0) continue;
    await sql.run(
      `UPDATE template_items SET weightKg = NULL, weightOnce = 0
       WHERE templateId = ? AND weightOnce AND exerciseId ${IN_LIST}`,
      [template.id, JSON.stringify(exerciseIds)],
    );
  }
}
