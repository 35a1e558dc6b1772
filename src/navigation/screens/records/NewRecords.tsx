import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LoadType } from "../../../catalog/types";
import { Card, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import {
  countRecords,
  omitImpliedRecords,
} from "../../../training/history/records";
import type { NewRecord } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";
import { Section } from "../progress/Section";
import { RecordStar } from "./RecordStar";
import { formatRecordValue } from "./recordWords";

interface RecordLineProps {
  record: NewRecord;
  loadType: LoadType;
}

function RecordLine({ record, loadType }: RecordLineProps): ReactElement {
  const { t } = useTranslation("records");
  const format = useFormat();
  const weight = preventLineBreaks(format.load(record.weightKg, loadType));
  const previousValue = formatRecordValue(
    record,
    loadType,
    format,
    record.previousValue,
  );
  return (
    <View accessible style={styles.line}>
      <View style={styles.fill}>
        <Text variant="bodySmall">
          {t(`kind.${record.kind}`, { weight })}
          {record.kind === "max_volume" &&
            ` · ${preventLineBreaks(format.set(record, loadType))}`}
        </Text>
        <Text variant="caption" tone="muted">
          {t("beat", { value: previousValue })}
        </Text>
      </View>
      <Text variant="heading">
        {formatRecordValue(record, loadType, format)}
      </Text>
    </View>
  );
}

/** A starred card for each exercise, with its new records and what they beat. */
export function NewRecords({
  records,
}: {
  records: readonly NewRecord[];
}): ReactNode {
  const { t } = useTranslation("records");
  const getExercise = useAppSelector(selectExerciseGetter);
  if (records.length === 0) return null;

  return (
    <Section title={t("new", { count: countRecords(records) })}>
      {[...groupBy(records, (record) => record.exerciseId)].map(
        ([exerciseId, exerciseRecords]) => (
          <Card
            key={exerciseId}
            testID="new-record"
            variant="record"
            style={styles.card}
          >
            <View style={styles.line}>
              <RecordStar size={18} />
              <Text variant="label" style={styles.fill}>
                {getExercise(exerciseId).name}
              </Text>
            </View>
            {omitImpliedRecords(exerciseRecords).map((record) => (
              <RecordLine
                key={`${record.kind} ${record.weightKey}`}
                record={record}
                loadType={getExercise(exerciseId).loadType}
              />
            ))}
          </Card>
        ),
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
});
