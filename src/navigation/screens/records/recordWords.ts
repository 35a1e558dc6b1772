import type { DatedRecord } from "../../../db/reports";
import type { Format } from "../../../i18n/format";
import type { ExerciseOf } from "../../../store/setup/selectors";
import type { PersonalRecord } from "../../../training/types";
import { groupBy } from "../../../utils/collections";

/** Reads right without a label: 22.5 kg, 12 × 20 kg, or 10 × 22.5 kg = 225 kg. */
export function recordValue(record: PersonalRecord, format: Format): string {
  switch (record.kind) {
    case "max_weight":
      return format.weight(record.value);
    case "max_reps_at_weight":
      return format.set(record);
    case "max_volume":
      return `${format.set(record)} = ${format.volume(record.value)}`;
  }
}

/** All that leaves the phone: each exercise's name, its records and their date. */
export function textCard(
  records: readonly DatedRecord[],
  exerciseOf: ExerciseOf,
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
        exerciseOf(group[0].exerciseId).name,
        ...group.map((record) => `★ ${recordValue(record, format)}`),
        format.day(group[0].localDay, "long"),
      ].join("\n"),
    )
    .join("\n\n");
}
