import type {
  Instant,
  StoredTemplate,
  TargetRange,
  TemplateItem,
  TemplateSet,
} from "../../training/types";
import { groupBy } from "../../utils/collections";
import { insertRows, type Sql } from "../sql";

interface TemplateRow extends Omit<StoredTemplate, "items" | "plannedFrom"> {
  plannedFrom: string | null;
  plannedWorkoutId: string | null;
  plannedAt: Instant | null;
}

/** One set, joined to its item. */
type SetRow = Omit<TemplateItem, "sets"> &
  Omit<TemplateSet, "range"> &
  TargetRange & { templateId: string; itemPosition: number };

function toTemplateItem(rows: [SetRow, ...SetRow[]]): TemplateItem {
  const [{ exerciseId, weightMode, restSec, supersetId }] = rows;
  const sets = rows.map(({ kind, metric, min, max, weightKg }) => ({
    kind,
    range: { metric, min, max },
    weightKg,
  }));
  return { exerciseId, sets, weightMode, restSec, supersetId };
}

/** The user's templates in their order. The built-in ones are in the catalog. */
export async function readTemplates(sql: Sql): Promise<StoredTemplate[]> {
  const templateRows = await sql.all<TemplateRow>(
    `SELECT id, name, muscleGroup, plannedFrom, plannedWorkoutId, plannedAt
     FROM templates ORDER BY position`,
  );
  const setRows = await sql.all<SetRow>(
    `SELECT sets.templateId, itemPosition, exerciseId, weightMode, restSec,
       supersetId, kind, metric, rangeMin AS min, rangeMax AS max, weightKg
     FROM template_sets AS sets JOIN template_items AS items
       ON items.templateId = sets.templateId AND items.position = itemPosition
     ORDER BY sets.templateId, itemPosition, sets.position`,
  );
  const rowsByTemplate = groupBy(setRows, (row) => row.templateId);
  return templateRows.map(
    ({ plannedFrom, plannedWorkoutId, plannedAt, ...template }) => {
      const rowsByItem = groupBy(
        rowsByTemplate.get(template.id) ?? [],
        (row) => row.itemPosition,
      );
      return {
        ...template,
        plannedFrom:
          plannedFrom === null
            ? null
            : {
                origin: plannedFrom,
                workoutId: plannedWorkoutId,
                plannedAt: plannedAt ?? 0,
              },
        items: [...rowsByItem.values()].map(toTemplateItem),
      };
    },
  );
}

export async function writeTemplateItems(
  sql: Sql,
  templateId: string,
  items: readonly TemplateItem[],
): Promise<void> {
  await sql.run("DELETE FROM template_items WHERE templateId = ?", [
    templateId,
  ]);
  await insertRows(
    sql,
    "template_items",
    [
      "templateId",
      "position",
      "exerciseId",
      "weightMode",
      "restSec",
      "supersetId",
    ],
    items.map((item, position) => ({ ...item, templateId, position })),
  );
  await insertRows(
    sql,
    "template_sets",
    [
      "templateId",
      "itemPosition",
      "position",
      "kind",
      "metric",
      "rangeMin",
      "rangeMax",
      "weightKg",
    ],
    items.flatMap(({ sets }, itemPosition) =>
      sets.map((set, position) => ({
        ...set,
        metric: set.range.metric,
        rangeMin: set.range.min,
        rangeMax: set.range.max,
        templateId,
        itemPosition,
        position,
      })),
    ),
  );
}

/** Adds a template at the end, or updates it. A plan replaces an earlier one from the same origin. */
export async function writeTemplate(
  sql: Sql,
  { id, name, muscleGroup, plannedFrom, items }: StoredTemplate,
): Promise<void> {
  const {
    origin = null,
    workoutId = null,
    plannedAt = null,
  } = plannedFrom ?? {};
  await sql.run("DELETE FROM templates WHERE plannedFrom = ? AND id <> ?", [
    origin,
    id,
  ]);
  await sql.run(
    `INSERT INTO templates
       (id, name, muscleGroup, plannedFrom, plannedWorkoutId, plannedAt, position)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, (SELECT coalesce(max(position), 0) + 1 FROM templates))
     ON CONFLICT (id) DO UPDATE SET name = ?2, muscleGroup = ?3,
       plannedFrom = ?4, plannedWorkoutId = ?5, plannedAt = ?6`,
    [id, name, muscleGroup, origin, workoutId, plannedAt],
  );
  await writeTemplateItems(sql, id, items);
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
