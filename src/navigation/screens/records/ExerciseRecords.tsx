import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Icon, Row } from "../../../components";
import type { DatedRecord } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useExerciseRecordsQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { isKeptPerWeight } from "../../../training/history/records";
import { preventLineBreaks } from "../../../utils/text";
import { ReadFailure } from "../progress/ReadFailure";
import { Section } from "../progress/Section";
import { RecordDial } from "./RecordDial";
import { formatRecord } from "./recordWords";
import { ShareRecordSheet } from "./ShareRecordSheet";

const COLLAPSED_ROW_COUNT = 4;

/** Every record of one exercise. A tap shares it. */
export function ExerciseRecords({
  exerciseId,
}: {
  exerciseId: string;
}): ReactElement {
  const { t } = useTranslation("records");
  const format = useFormat();
  const { loadType } = useAppSelector(selectExerciseGetter)(exerciseId);
  const read = useExerciseRecordsQuery(exerciseId);
  const [sharing, setSharing] = useState<DatedRecord | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const records = read.data ?? [];
  const overall = records.filter(({ kind }) => !isKeptPerWeight(kind));
  const byWeight = records.filter(({ kind }) => isKeptPerWeight(kind));
  const isTimed = byWeight.every(({ seconds }) => seconds !== null);
  // The button is as tall as a row, so it never replaces a single one.
  const isCollapsed = !showsAll && byWeight.length > COLLAPSED_ROW_COUNT + 1;

  function renderRow(record: DatedRecord): ReactElement {
    const day = preventLineBreaks(format.day(record.localDay));
    return (
      <Row
        key={`${record.kind} ${record.weightKey}`}
        testID="record"
        label={formatRecord(record, loadType, format)}
        hint={
          overall.includes(record)
            ? `${t(`kind.${record.kind}`)} · ${day}`
            : day
        }
        trailing={<Icon icon={Share} tone="muted" size={18} />}
        onPress={() => setSharing(record)}
      />
    );
  }

  return (
    <>
      <ReadFailure of={read} />
      {loadType === "dumbbell" && <RecordDial records={records} />}
      {overall.length > 0 && (
        <Section title={t("title")}>
          <Group>{overall.map(renderRow)}</Group>
        </Section>
      )}
      {byWeight.length > 0 && (
        <Section title={t(isTimed ? "holdsByWeight" : "repsByWeight")}>
          <Group>
            {(isCollapsed
              ? byWeight.slice(0, COLLAPSED_ROW_COUNT)
              : byWeight
            ).map(renderRow)}
          </Group>
          {isCollapsed && (
            <Button
              variant="plain"
              size="small"
              label={t("showAll", { total: byWeight.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      {sharing && (
        <ShareRecordSheet
          records={[sharing]}
          onClose={() => setSharing(null)}
        />
      )}
    </>
  );
}
