import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { space } from "../../../theme";
import type { NewRecord } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { preventLineBreaks } from "../../../utils/text";
import { Section } from "../progress/Section";
import { RecordStar } from "./RecordStar";

/** A starred card for each exercise, with its new records and what they beat. */
export function NewRecords({
  records,
}: {
  records: readonly NewRecord[];
}): ReactNode {
  const { t } = useTranslation(["records", "common"]);
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  if (records.length === 0) return null;

  const write = {
    max_weight: format.weight,
    max_volume: format.volume,
    max_reps_at_weight: (reps: number) => format.number(reps),
  };
  return (
    <Section title={t("new", { count: records.length })}>
      {[...groupBy(records, (record) => record.exerciseId)].map(
        ([exerciseId, ofExercise]) => (
          <Card
            key={exerciseId}
            testID="new-record"
            variant="record"
            style={styles.card}
          >
            <View style={styles.line}>
              <RecordStar size={18} />
              <Text variant="label" style={styles.fill}>
                {exerciseOf(exerciseId).name}
              </Text>
            </View>
            {ofExercise.map(
              ({ kind, weightKey, weightKg, reps, value, previousValue }) => (
                <View
                  key={`${kind} ${weightKey}`}
                  accessible
                  style={styles.line}
                >
                  <View style={styles.fill}>
                    <Text variant="bodySmall">
                      {t(`kind.${kind}`, {
                        weight: preventLineBreaks(format.weight(weightKg)),
                      })}
                      {kind === "max_volume" &&
                        ` · ${preventLineBreaks(format.set({ reps, weightKg }))}`}
                    </Text>
                    <Text variant="caption" tone="muted">
                      {t("beat", { value: write[kind](previousValue) })}
                    </Text>
                  </View>
                  <Text variant="heading">{write[kind](value)}</Text>
                </View>
              ),
            )}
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
