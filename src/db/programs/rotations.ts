import type { Rotation } from "../../training/programs/types";
import { insertRows, upsertRows, type Sql } from "../sql";

export async function readRotations(sql: Sql): Promise<Rotation[]> {
  const rotations = await sql.all<Omit<Rotation, "templateIds">>(
    "SELECT * FROM rotations ORDER BY rowid",
  );
  const entries = await sql.all<{ rotationId: string; templateId: string }>(
    "SELECT rotationId, templateId FROM rotation_templates ORDER BY position",
  );
  return rotations.map((rotation) => ({
    ...rotation,
    templateIds: entries
      .filter(({ rotationId }) => rotationId === rotation.id)
      .map(({ templateId }) => templateId),
  }));
}

export async function writeRotation(
  sql: Sql,
  rotation: Rotation,
): Promise<void> {
  const rotationId = rotation.id;
  await upsertRows(
    sql,
    "rotations",
    { key: ["id"], columns: ["id", "name", "daysPerWeek"] },
    [rotation],
  );
  await sql.run("DELETE FROM rotation_templates WHERE rotationId = ?", [
    rotationId,
  ]);
  await insertRows(
    sql,
    "rotation_templates",
    ["rotationId", "templateId", "position"],
    rotation.templateIds.map((templateId, position) => ({
      rotationId,
      templateId,
      position,
    })),
  );
}

export function deleteRotationRow(sql: Sql, id: string): Promise<void> {
  return sql.run("DELETE FROM rotations WHERE id = ?", [id]);
}
