import type { Units } from "../../catalog/types";
import { TransferError } from "../errors";
import { fold, normalizeName } from "../../utils/text";
import type { Tracker } from "./types";
import { findUnits } from "./units";

/** Every dialect's titles for each column, folded. */
const TITLES = {
  date: ["date", "datum", "fecha", "data", "start time", "starttime"],
  end: ["end time", "endtime"],
  duration: [
    "duration",
    "duration sec",
    "workout duration",
    "dauer",
    "workout dauer",
    "duree",
    "duracion",
    "durata",
  ],
  workout: [
    "workout name",
    "title",
    "nom de l entrainement",
    "nombre de entrenamiento",
    "nombre del entrenamiento",
    "nome dell allenamento",
  ],
  workoutNote: [
    "workout notes",
    "description",
    "workout notizen",
    "notes d entrainement",
    "notas del entrenamiento",
    "note dell allenamento",
  ],
  exercise: [
    "exercise",
    "exercise name",
    "exercise title",
    "name der ubung",
    "nom de l exercice",
    "nombre del ejercicio",
    "nome dell esercizio",
    "exercice",
    "ubung",
    "ejercicio",
    "esercizio",
  ],
  equipment: ["equipment"],
  category: ["category", "categories"],
  setOrder: [
    "set order",
    "reihenfolge festlegen",
    "ordre de la serie",
    "orden de la serie",
    "ordine della serie",
  ],
  setNumber: ["set", "set index", "set number", "satz", "serie"],
  setCount: ["sets", "series", "satze"],
  setType: ["set type", "status"],
  isWarmUp: ["iswarmup"],
  weight: ["weight", "gewicht", "poids", "charge", "peso", "carico"],
  units: ["weight unit", "unit"],
  reps: [
    "reps",
    "rep",
    "repetitions",
    "wiederh",
    "wiederholungen",
    "wdh",
    "repeticiones",
    "ripetizioni",
  ],
  rpe: ["rpe"],
  repsInReserve: ["rir"],
  distance: [
    "distance",
    "distance km",
    "distance m",
    "distance meters",
    "distance miles",
    "km",
    "mi",
    "entfernung",
    "distancia",
    "distanza",
  ],
  seconds: [
    "seconds",
    "duration seconds",
    "duration s",
    "time",
    "sekunden",
    "secondes",
    "segundos",
    "secondi",
  ],
  note: ["notes", "exercise notes", "comment", "notizen", "notas", "note"],
  supersetId: ["superset id"],
  loadType: ["load type"],
  dumbbells: ["dumbbells"],
  perSide: ["per side"],
  source: ["set source"],
  workoutCategory: ["workout category"],
  utcOffset: ["utc offset min"],
  workoutId: ["workout id"],
  exerciseId: ["exercise id"],
  sourceKey: ["imported from"],
};

export type Column = keyof typeof TITLES;

const COLUMN_BY_TITLE = new Map(
  Object.entries(TITLES).flatMap(([column, titles]) =>
    titles.map((title) => [title, column as Column] as const),
  ),
);

/** Column orders of Strong's comma layouts, which are the same in every language seen. */
const STRONG_SET_COLUMNS: Column[] = [
  "date",
  "workout",
  "duration",
  "exercise",
  "setOrder",
  "weight",
  "reps",
  "distance",
  "seconds",
];
const STRONG_LAYOUTS: Column[][] = [
  [...STRONG_SET_COLUMNS, "note", "workoutNote", "rpe"],
  [...STRONG_SET_COLUMNS, "rpe"],
];
const ITALIAN_DATE_TITLE = "data";

/** These name the workout only where no other column does: Strong's "Workout #" folds to "workout". */
const FALLBACK_WORKOUT_TITLES = ["name", "workout"];
/** These hold nothing that the other columns lack. */
const REDUNDANT_TITLES = ["", "workout", "distance unit", "kind", "multiplier"];

const REQUIRED = ["date", "exercise", "weight", "reps"] as const;
const FEWEST_KNOWN_TITLES = 4;

export interface Header {
  tracker: Tracker;
  at: Partial<Record<Column, number>>;
  /** `units` is the unit that the column's title names. */
  weightColumns: { index: number; units: Units | null }[];
  unknownColumns: { index: number; title: string }[];
  /** Counts the untitled cells that a spreadsheet pads a row with. */
  width: number;
  titledWidth: number;
}

/** `Weight (kg)`, `weight_lbs` and a bare `kg` all title the weight. */
function parseTitleUnits(title: string): Units | null {
  const words = title
    .split(" ")
    .filter((word) => !TITLES.weight.includes(word));
  return findUnits(words.join(" "));
}

/**
 * The Italian entries of `TITLES` are unconfirmed. Returns the layout that
 * matches most of an Italian header's `titles` and contradicts none, so that
 * an unknown title can be identified by its index.
 */
function findItalianLayout(titles: readonly string[]): Column[] | undefined {
  if (titles[0] !== ITALIAN_DATE_TITLE) return undefined;
  const columns = titles.map((title) => COLUMN_BY_TITLE.get(title));
  const knownCount = columns.filter(Boolean).length;
  return STRONG_LAYOUTS.find(
    (layout) =>
      knownCount * 2 > layout.length &&
      columns.every((column, index) => !column || column === layout[index]),
  );
}

function findTracker(titles: string[], at: Header["at"]): Tracker | null {
  if (!("exercise" in at || "reps" in at)) return null;
  if ("workoutId" in at && "sourceKey" in at) return "Detent";
  if (titles.includes("exercise title") || titles.includes("set index")) {
    return "Hevy";
  }
  if ("isWarmUp" in at) return "equipment" in at ? "FitNotes" : "Fitbod";
  if ("setCount" in at) return "Spreadsheet";
  if ("setOrder" in at || ("workout" in at && "seconds" in at)) return "Strong";
  return "category" in at ? "FitNotes" : "Spreadsheet";
}

function findColumns(titles: readonly string[]): (Column | undefined)[] {
  const italianLayout = findItalianLayout(titles);
  const columns = titles.map((title, index): Column | undefined => {
    if (parseTitleUnits(title)) return "weight";
    // Beside the date, "Time" is a time of day, not the length of a set.
    if (title === "time" && TITLES.date.includes(titles[index - 1] ?? ""))
      return undefined;
    // In Italian, "serie" is the plural too.
    if (title === "serie" && titles.includes("esercizio")) return "setCount";
    return COLUMN_BY_TITLE.get(title) ?? italianLayout?.[index];
  });
  const fallbackIndex = titles.findIndex((title) =>
    FALLBACK_WORKOUT_TITLES.includes(title),
  );
  if (fallbackIndex >= 0 && !columns.includes("workout"))
    columns[fallbackIndex] = "workout";
  return columns;
}

/** Returns null if `cells` is not the header row of a supported file. */
export function readHeader(cells: readonly string[]): Header | null {
  const titles = cells.map(fold);
  const columns = findColumns(titles);
  const at: Header["at"] = {};
  const weightColumns: Header["weightColumns"] = [];
  const unknownColumns: Header["unknownColumns"] = [];
  let repeated: string | undefined;

  for (const [index, title] of titles.entries()) {
    const column = columns[index];
    if (column && titles.indexOf(title) < index) repeated = cells[index];
    if (column) at[column] ??= index;
    if (column === "weight") {
      weightColumns.push({ index, units: parseTitleUnits(title) });
    } else if (
      !(column && at[column] === index) &&
      !REDUNDANT_TITLES.includes(title)
    ) {
      unknownColumns.push({ index, title: normalizeName(cells[index] ?? "") });
    }
  }

  const tracker = findTracker(titles, at);
  if (!tracker || Object.keys(at).length < FEWEST_KNOWN_TITLES) return null;
  const missing = REQUIRED.find((column) => !(column in at));
  if (missing) {
    throw new TransferError({ code: "missingColumn", column: missing });
  }
  if (repeated) {
    throw new TransferError({ code: "repeatedColumn", value: repeated });
  }
  const titledWidth = titles.findLastIndex(Boolean) + 1;
  return {
    tracker,
    at,
    weightColumns,
    unknownColumns,
    width: cells.length,
    titledWidth,
  };
}
