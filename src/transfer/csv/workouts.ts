import { inChunks } from "../../db/sql";
import {
  getUtcOffsetAtLocalTime,
  MINUTE,
  SECOND,
  getUtcOffset,
} from "../../training/dates";
import { normalizeName } from "../../utils/text";
import {
  FILE_DURATION_SEC,
  FILE_INSTANT,
  STORED_INSTANT,
  UTC_OFFSET_MIN,
  within,
} from "../limits";
import type { Cell } from "../errors";
import type { OnProgress } from "../../utils/progress";
import { createDateReader, writeWallTime, type FileDate } from "./dates";
import { isBlankOrZero, readNumber, readWorkoutSeconds } from "./numbers";
import type { Row } from "./table";
import type { FileWorkout, ReportRow, Tracker } from "./types";

/**
 * The rows under one header that have the same id or date text. Its dates are
 * read last, because any row of the file may settle their order.
 */
export interface RowGroup extends Omit<FileWorkout, "start" | "utcOffsetMin"> {
  rowNumber: number;
  sectionIndex: number;
  startText: string;
  endText: string;
  utcOffsetMin: number | null;
  /** Identifies the first set, so that a second copy of the workout can be told from its continuation. */
  firstSetKey: string;
  /** The notes of the rows that are not sets. */
  rowNotes: string[];
}

const GROUPS_PER_CHUNK = 1000;

export function createRowGroup(row: Row, reportRow: ReportRow): RowGroup {
  const duration = row.text("duration");
  const seconds = readWorkoutSeconds(duration);
  const durationSec = within(seconds, FILE_DURATION_SEC);
  if (durationSec === null && seconds !== 0 && !isBlankOrZero(duration))
    reportRow("unusedValue", row.number);
  return {
    rowNumber: row.number,
    sectionIndex: row.sectionIndex,
    startText: row.text("date"),
    endText: row.text("end"),
    id: row.readId("workoutId"),
    sourceKey: row.readId("sourceKey"),
    utcOffsetMin: within(readNumber(row.text("utcOffset")), UTC_OFFSET_MIN),
    durationSec,
    name: normalizeName(row.readFreeText("workout")),
    category: row.text("workoutCategory"),
    note: "",
    firstSetKey: "",
    rowNotes: [],
    sets: [],
  };
}

function getInstant({ wallTime, utcOffsetMin }: FileDate): number {
  return wallTime - (utcOffsetMin ?? 0) * MINUTE;
}

/** The phone's time zone stands in unless the file names the user's. */
function getLocalStart(
  { wallTime, utcOffsetMin }: FileDate,
  columnOffsetMin: number | null,
): Pick<FileWorkout, "start" | "utcOffsetMin"> {
  // Fitbod and FitNotes write UTC wherever the user is.
  if (utcOffsetMin === 0) {
    const offsetMin = getUtcOffset(wallTime);
    return { start: wallTime + offsetMin * MINUTE, utcOffsetMin: offsetMin };
  }
  const offsetMin =
    utcOffsetMin ?? columnOffsetMin ?? getUtcOffsetAtLocalTime(wallTime);
  return { start: wallTime, utcOffsetMin: Math.round(offsetMin) };
}

function toWorkout(
  group: RowGroup,
  tracker: Tracker,
  readDate: (cell: Cell) => FileDate,
): FileWorkout {
  const { id, rowNumber: row, endText } = group;
  const start = readDate({ row, value: group.startText });
  const end = endText ? readDate({ row, value: endText }) : null;
  const elapsedSec = end && (getInstant(end) - getInstant(start)) / SECOND;
  // The key stops at the minute, because spreadsheets drop the seconds when they save.
  const key = `${tracker} ${writeWallTime(start.wallTime).slice(0, -3)}`;
  return {
    id,
    sourceKey: group.sourceKey ?? (id ? null : key),
    ...getLocalStart(start, group.utcOffsetMin),
    durationSec: within(elapsedSec, FILE_DURATION_SEC) ?? group.durationSec,
    name: group.name,
    category: group.category,
    note: [group.note, ...new Set(group.rowNotes)].join("\n").trim(),
    sets: group.sets,
  };
}

/** Returns the workouts of `groups`, oldest first. Where joined exports overlap, the fuller copy is kept. */
export async function assembleWorkouts(
  groups: readonly RowGroup[],
  tracker: Tracker,
  reportRow: ReportRow,
  onProgress: OnProgress,
): Promise<FileWorkout[]> {
  const readDate = createDateReader(
    groups.map(({ startText }) => startText),
    tracker === "Detent" ? STORED_INSTANT : FILE_INSTANT,
  );
  const entries = new Map<string | number, [FileWorkout, RowGroup]>();
  for (const chunk of inChunks(groups, GROUPS_PER_CHUNK)) {
    for (const group of chunk) {
      const workout = toWorkout(group, tracker, readDate);
      const key = workout.id ?? workout.start;
      const [earlier, earlierGroup] = entries.get(key) ?? [];
      if (!earlier || !earlierGroup) {
        entries.set(key, [workout, group]);
      } else if (
        group.sectionIndex !== earlierGroup.sectionIndex &&
        group.firstSetKey === earlierGroup.firstSetKey
      ) {
        const isFuller = workout.sets.length >= earlier.sets.length;
        reportRow("repeated", (isFuller ? earlierGroup : group).rowNumber);
        if (isFuller) entries.set(key, [workout, group]);
      } else {
        for (const set of workout.sets) earlier.sets.push(set);
        earlier.note ||= workout.note;
      }
    }
    await onProgress(entries.size / groups.length);
  }
  return [...entries.values()]
    .map(([workout]) => workout)
    .sort((a, b) => a.start - b.start);
}
