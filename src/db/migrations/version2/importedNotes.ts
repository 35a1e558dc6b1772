import type { Units } from "../../../catalog/types";
import { toKg, toWeightKey } from "../../../training/equipment/weights";
import { RPE, toRpe } from "../../../training/history/rpe";
import type { SetKind } from "../../../training/types";
import { visitPages } from "../../pages";
import { updateRows, type Sql, type SqlValue } from "../../sql";

// An import into version 1 wrote a set's note as up to four parts in this order:
// "Drop set · RPE 8.5 · -30 kg · the user's text". The label is in the app's language.
const SEPARATOR = " · ";
const DROP_LABEL =
  /^(Drop set|Série dégressive|Dropsatz|Serie descendente|Serie a scalare)$/;
const FAILURE_LABEL =
  /^(To failure|Jusqu’à l’échec|Bis zum Muskelversagen|Al fallo|A cedimento)$/;
const RPE_PART = /^RPE (\S+)$/;
const ASSISTANCE_PART = /^-(\d+(?:\.\d+)?) (kg|lb)$/;

interface ImportedSet {
  workoutId: string;
  id: string;
  exerciseId: string;
  kind: SetKind;
  reps: number;
  weightKg: number;
  note: string;
}

interface ImportedNote {
  isDrop: boolean;
  failure: RegExpExecArray | null;
  rpe: RegExpExecArray | null;
  assistance: RegExpExecArray | null;
  userText: string;
}

export function parseImportedNote(set: {
  kind: string;
  weightKg: number;
  note: string;
}): ImportedNote {
  const parts = set.note.split(SEPARATOR);
  function takePart(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(parts[0]?.normalize("NFC") ?? "");
    if (match) parts.shift();
    return match;
  }

  const isDrop = set.kind === "working" && takePart(DROP_LABEL) !== null;
  const failure = takePart(FAILURE_LABEL);
  const rpe = takePart(RPE_PART);
  // A negative weight was stored as 0.
  const assistance = set.weightKg === 0 ? takePart(ASSISTANCE_PART) : null;
  const userText = parts.join(SEPARATOR);
  return { isDrop, failure, rpe, assistance, userText };
}

/** Calls `onPage` with the imported sets of version 1 that have a note. */
export function visitImportedNotes(
  sql: Sql,
  onPage: (sets: ImportedSet[]) => void | Promise<void>,
): Promise<void> {
  return visitPages<Omit<ImportedSet, "kind"> & { type: SetKind }>(
    sql,
    {
      table: "v1_sets",
      columns: [
        "workoutId",
        "id",
        "exerciseId",
        "type",
        "reps",
        "weightKg",
        "note",
      ],
      // Only the id of an imported set contains a slash.
      condition: "note <> '' AND instr(id, '/') > 0",
    },
    (rows) => onPage(rows.map((row) => ({ ...row, kind: row.type }))),
  );
}

const CONVERTED_COLUMNS = [
  "kind",
  "rpe",
  "weightKg",
  "note",
  "weightKey",
  "recordMetric",
  "recordAmount",
] as const;

type ConvertedSet = Record<
  "workoutId" | "id" | (typeof CONVERTED_COLUMNS)[number],
  SqlValue
>;

/** A part stays in the note unless a field now holds its value. */
function convertSet(set: ImportedSet, isAssisted: boolean): ConvertedSet {
  const parsed = parseImportedNote(set);
  const { failure, assistance } = parsed;
  const statedRpe = toRpe(Number(parsed.rpe?.[1]));
  const rpe = statedRpe ?? (failure ? RPE.max : null);
  const remainingParts = [
    rpe !== RPE.max && failure?.[0],
    statedRpe === null && parsed.rpe?.[0],
    !isAssisted && assistance?.[0],
    parsed.userText,
  ];
  const kind = parsed.isDrop ? "drop" : set.kind;
  const weightKg =
    isAssisted && assistance
      ? toKg(Number(assistance[1]), assistance[2] as Units)
      : set.weightKg;
  const isCounted = kind === "working" && set.reps > 0;
  return {
    ...set,
    kind,
    rpe,
    weightKg,
    note: remainingParts.filter(Boolean).join(SEPARATOR),
    weightKey: toWeightKey(weightKg),
    recordMetric: isCounted ? "reps" : null,
    recordAmount: isCounted ? set.reps : null,
  };
}

export async function moveImportedNotesToFields(sql: Sql): Promise<void> {
  const assisted = await sql.all<{ id: string }>(
    "SELECT id FROM custom_exercises WHERE loadType = 'assisted'",
  );
  const assistedIds = new Set(assisted.map(({ id }) => id));
  await visitImportedNotes(sql, (sets) =>
    updateRows(
      sql,
      "sets",
      {
        key: ["workoutId", "id"],
        columns: CONVERTED_COLUMNS,
      },
      sets.map((set) => convertSet(set, assistedIds.has(set.exerciseId))),
    ),
  );
}
