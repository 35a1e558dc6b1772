import type { Units } from "../../catalog/types";
import { TransferError } from "../problems";
import { fold } from "../../utils/text";
import type { Tracker } from "./types";
import { unitsNamed } from "./weights";

/** Every dialect's titles for each column, folded. */
const TITLES = {
  date: ["date", "datum", "fecha", "data", "start time"],
  end: ["end time"],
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
  ],
  category: ["category"],
  setOrder: [
    "set order",
    "reihenfolge festlegen",
    "ordre de la serie",
    "orden de la serie",
    "ordine della serie",
  ],
  setType: ["set type"],
  weight: ["weight", "gewicht", "poids", "peso"],
  units: ["weight unit"],
  reps: ["reps", "rep", "wiederh", "repeticiones", "ripetizioni"],
  rpe: ["rpe"],
  distance: [
    "distance",
    "distance km",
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
    "time",
    "sekunden",
    "secondes",
    "segundos",
    "secondi",
  ],
  note: ["notes", "exercise notes", "comment", "notizen", "notas", "note"],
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

const REQUIRED = ["date", "exercise", "weight", "reps"] as const;
const FEWEST_KNOWN_TITLES = 4;

export interface Header {
  tracker: Tracker;
  at: Partial<Record<Column, number>>;
  /** The unit that the weight column's title names. */
  units: Units | null;
  /** Counts the untitled cells that a spreadsheet pads a row with. */
  width: number;
  titledWidth: number;
}

/** `Weight (kg)`, `weight_lbs` and a bare `kg` all title the weight. */
function unitsInTitle(title: string): Units | null {
  const words = title
    .split(" ")
    .filter((word) => !TITLES.weight.includes(word));
  return unitsNamed(words.join(" "));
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

function trackerOf(titles: string[], at: Header["at"]): Tracker | null {
  if (!("exercise" in at || "reps" in at)) return null;
  if ("workoutId" in at && "sourceKey" in at) return "Detent";
  if (titles.includes("exercise title") || titles.includes("set index")) {
    return "Hevy";
  }
  if ("setOrder" in at || ("workout" in at && "seconds" in at)) return "Strong";
  return "category" in at ? "FitNotes" : null;
}

/** Returns null if `cells` is not the header row of a supported tracker. */
export function readHeader(cells: readonly string[]): Header | null {
  const titles = cells.map(fold);
  const italianLayout = findItalianLayout(titles);
  const at: Header["at"] = {};
  let units: Units | null = null;
  let repeated: string | undefined;

  for (const [index, title] of titles.entries()) {
    const titleUnits = unitsInTitle(title);
    const column = titleUnits
      ? "weight"
      : (COLUMN_BY_TITLE.get(title) ?? italianLayout?.[index]);
    if (!column) continue;
    if (!(column in at)) {
      at[column] = index;
      units ??= titleUnits;
    } else if (titles.indexOf(title) < index) {
      repeated = cells[index];
    }
  }

  const tracker = trackerOf(titles, at);
  if (!tracker || Object.keys(at).length < FEWEST_KNOWN_TITLES) return null;
  const missing = REQUIRED.find((column) => !(column in at));
  if (missing) {
    throw new TransferError({ code: "missingColumn", column: missing });
  }
  if (repeated) {
    throw new TransferError({ code: "repeatedColumn", value: repeated });
  }
  const titledWidth = titles.findLastIndex(Boolean) + 1;
  return { tracker, at, units, width: cells.length, titledWidth };
}
