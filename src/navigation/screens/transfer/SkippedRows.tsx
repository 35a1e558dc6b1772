import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { SKIP_REASONS, type TrainingLog } from "../../../transfer/csv/types";

const MOST_LISTED = 5;

function listOf(rows: readonly number[]): string {
  const listed = rows.slice(0, MOST_LISTED).join(", ");
  return rows.length > MOST_LISTED ? `${listed}…` : listed;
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
            hint={t("skipped.rows", { count, rows: listOf(skipped[reason]) })}
            value={format.number(count)}
          />
        );
      })}
    </Group>
  );
}
