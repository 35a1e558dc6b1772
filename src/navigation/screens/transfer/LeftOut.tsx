import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import {
  REPORT_REASONS,
  type RowReport,
  type TrainingLog,
} from "../../../transfer/csv/types";

function formatRowNumbers({ count, firstRows }: RowReport): string {
  return firstRows.join(", ") + (count > firstRows.length ? "…" : "");
}

/** Lists the rows, values and columns of `log` that the import does not keep. */
export function LeftOut({ log }: { log: TrainingLog }): ReactElement | null {
  const { t } = useTranslation("importQuestions");
  const format = useFormat();
  const entries = REPORT_REASONS.flatMap((reason) => {
    const report = log.rowReports[reason];
    if (!report) return [];
    const { count } = report;
    const label: string = t(`leftOut.${reason}`);
    const hint: string = t("leftOut.rows", {
      count,
      rows: formatRowNumbers(report),
    });
    return { label, hint, count };
  });
  if (log.ignoredColumns.length > 0) {
    entries.push({
      label: t("leftOut.columns"),
      hint: log.ignoredColumns.join(", "),
      count: log.ignoredColumns.length,
    });
  }
  if (entries.length === 0) return null;

  return (
    <Group title={t("leftOut.title")}>
      {entries.map(({ label, hint, count }) => (
        <Row
          key={label}
          testID="skipped-rows"
          label={label}
          hint={hint}
          trailing={<Text tone="muted">{format.number(count)}</Text>}
        />
      ))}
    </Group>
  );
}
