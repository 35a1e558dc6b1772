import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { SKIP_REASONS, type TrainingLog } from "../../../transfer/csv/types";

const MAX_LISTED_ROWS = 5;

function formatRowNumbers(rows: readonly number[]): string {
  const listed = rows.slice(0, MAX_LISTED_ROWS).join(", ");
  return rows.length > MAX_LISTED_ROWS ? `${listed}…` : listed;
}

export function SkippedRows({
  skipped,
}: Pick<TrainingLog, "skipped">): ReactElement | null {
  const { t } = useTranslation("importing");
  const format = useFormat();
  const reasons = SKIP_REASONS.filter((reason) => skipped[reason].length > 0);
  if (reasons.length === 0) return null;
  return (
    <Group title={t("skipped.title")}>
      {reasons.map((reason) => {
        const count = skipped[reason].length;
        return (
          <Row
            key={reason}
            testID="skipped-rows"
            label={t(`skipped.${reason}`)}
            hint={t("skipped.rows", {
              count,
              rows: formatRowNumbers(skipped[reason]),
            })}
            trailing={<Text tone="muted">{format.number(count)}</Text>}
          />
        );
      })}
    </Group>
  );
}
