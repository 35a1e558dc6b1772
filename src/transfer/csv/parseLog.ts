import { HISTORY_FULL, MAX_FILE_ROW_COUNT, MAX_SET_COUNT } from "../limits";
import { TransferError } from "../errors";
import {
  ignoreProgress,
  scaleProgress,
  type OnProgress,
} from "../../utils/progress";
import { createSetCountReader } from "./setCounts";
import { createSetReader } from "./sets";
import { findHeader, readRowChunks, type Row } from "./table";
import type { ReportRow, TrainingLog } from "./types";
import { createWeightReader } from "./weights";
import { assembleWorkouts, createRowGroup, type RowGroup } from "./workouts";

const MAX_REPORTED_ROWS = 5;
const ROWS_SHARE = 0.9;

function getSetKey(row: Row): string {
  const position = row.text("setOrder") || row.text("setNumber");
  const result = `${row.text("reps")} ${row.getWeightCell().text}`;
  return `${row.text("exercise")} ${position || result}`;
}

/** Reads a tracker's CSV export or a spreadsheet, or throws a `TransferError`. */
export async function parseLog(
  bytes: Uint8Array,
  onProgress: OnProgress = ignoreProgress,
): Promise<TrainingLog> {
  const layout = findHeader(bytes);
  const { tracker } = layout.header;
  const rowReports: TrainingLog["rowReports"] = {};
  const reportRow: ReportRow = (reason, rowNumber) => {
    const report = (rowReports[reason] ??= { count: 0, firstRows: [] });
    if (report.count++ < MAX_REPORTED_ROWS) report.firstRows.push(rowNumber);
  };
  const weights = createWeightReader(layout.delimiter);
  const setCounts = createSetCountReader();
  const readSet = createSetReader(weights.readWeight, reportRow);
  const groups = new Map<string, RowGroup>();
  const ignoredColumns = new Set<string>();
  let totalSetCount = 0;
  let rowCount = 0;
  let needsUnits = false;

  function getGroup(row: Row): RowGroup {
    const key = `${row.sectionIndex} ${row.readId("workoutId") ?? row.text("date")}`;
    let group = groups.get(key);
    if (!group) {
      group = createRowGroup(row, reportRow);
      groups.set(key, group);
    }
    return group;
  }

  function readRow(row: Row): void {
    const set = readSet(row);
    const setCount = typeof set === "string" ? 0 : setCounts.readSetCount(row);
    if (typeof set === "string" || setCount === 0) {
      reportRow(typeof set === "string" ? set : "noReps", row.number);
      const exercise = row.text("exercise");
      if (!exercise) return;
      if (row.text("note"))
        getGroup(row).rowNotes.push(`${exercise}: ${row.readFreeText("note")}`);
    } else {
      const group = getGroup(row);
      group.firstSetKey ||= getSetKey(row);
      for (let index = 0; index < setCount; index++) group.sets.push(set);
      totalSetCount += setCount;
      needsUnits ||= set.weight.units === null && set.weight.value !== 0;
      for (const title of row.getIgnoredTitles()) ignoredColumns.add(title);
    }
    // Strong writes a workout's note on its first row, which may be no set.
    if (row.text("workoutNote"))
      getGroup(row).note ||= row.readFreeText("workoutNote");
  }

  for (const { rows, share } of readRowChunks(bytes, layout)) {
    rows.forEach(readRow);
    rowCount += rows.length;
    if (
      Math.max(totalSetCount, groups.size) > MAX_SET_COUNT ||
      rowCount > MAX_FILE_ROW_COUNT
    ) {
      throw new TransferError(HISTORY_FULL);
    }
    await onProgress(share * ROWS_SHARE);
  }
  if (totalSetCount === 0) throw new TransferError({ code: "noSets" });
  weights.resolveAmbiguousWeights();
  setCounts.assertUnambiguous();

  const workouts = await assembleWorkouts(
    [...groups.values()].filter(({ sets }) => sets.length > 0),
    tracker,
    reportRow,
    scaleProgress(onProgress, ROWS_SHARE, 1),
  );
  return {
    tracker,
    workouts,
    needsUnits,
    rowReports,
    ignoredColumns: [...ignoredColumns],
  };
}
