import type { Range } from "../limits";
import type { DoneDay } from "./types";

export const ROTATION_DAYS_PER_WEEK: Range = { min: 1, max: 7 };

/**
 * Returns the template of a rotation's `day`, or undefined if `templateIds` is
 * empty. The order continues from the last done template that is still in
 * `templateIds`, so no stored index has to follow an edit.
 */
export function getRotationTemplateId(
  templateIds: readonly string[],
  doneDays: readonly DoneDay[],
  day: number,
): string | undefined {
  const earlierDays = doneDays.filter((doneDay) => doneDay.day <= day);
  const latest = earlierDays.at(-1);
  if (latest?.day === day) return latest.templateId ?? undefined;

  const lastIndex =
    earlierDays
      .map(({ templateId }) => templateIds.findIndex((id) => id === templateId))
      .findLast((index) => index >= 0) ?? -1;
  const daysAhead = day - (latest?.day ?? 0);
  return templateIds[(lastIndex + daysAhead) % templateIds.length];
}
