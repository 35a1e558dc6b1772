import type { LoadType } from "../../../catalog/types";
import type { DatedRecord } from "../../../db/history/reports";
import type { Format } from "../../../i18n/format";
import type { ExerciseGetter } from "../../../store/profile/selectors";
import { isKeptPerWeight } from "../../../training/history/records";
import type { PersonalRecord } from "../../../training/types";
import { groupBy } from "../../../utils/collections";

/** Formats `value`, by default the record's own, for use beside the label of its kind. */
export function formatRecordValue(
  record: PersonalRecord,
  loadType: LoadType,
  format: Format,
  value: number = record.value,
): string {
  switch (record.kind) {
    case "max_weight":
    case "min_assistance":
      return format.load(value, loadType);
    case "max_volume":
      return format.volume(value);
    case "max_reps_at_weight":
      return format.measure({ metric: "reps", reps: value });
    case "max_duration_at_weight":
      return format.measure({ metric: "duration", seconds: value });
  }
}

/** Needs no label: 22.5 kg, 12 × 20 kg, 45 s, or 10 × 22.5 kg = 225 kg. */
export function formatRecord(
  record: PersonalRecord,
  loadType: LoadType,
  format: Format,
): string {
  const set = format.set(record, loadType);
  if (isKeptPerWeight(record.kind)) return set;
  const value = formatRecordValue(record, loadType, format);
  return record.kind === "max_volume" ? `${set} = ${value}` : value;
}

/** All that leaves the phone: each exercise's name, its records and their date. */
export function formatTextCard(
  records: readonly DatedRecord[],
  getExercise: ExerciseGetter,
  format: Format,
): string {
  return [
    ...groupBy(
      records,
      (record) => `${record.exerciseId} ${record.localDay}`,
    ).values(),
  ]
    .map((group) =>
      [
        getExercise(group[0].exerciseId).name,
        ...group.map(
          (record) =>
            `★ ${formatRecord(record, getExercise(record.exerciseId).loadType, format)}`,
        ),
        format.day(group[0].localDay, "long"),
      ].join("\n"),
    )
    .join("\n\n");
}
