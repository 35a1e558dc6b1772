import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Card, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import type { DatedRecord } from "../../../db/reports";
import { useFormat } from "../../../hooks/useFormat";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { RecordStar } from "./RecordStar";

interface RecordCardProps {
  exercise: Exercise;
  /** The heaviest weight, or the most reps if `exercise` was never loaded. */
  record: DatedRecord;
  onPress: (exercise: Exercise) => void;
}

export const RecordCard = memo(function RecordCard({
  exercise,
  record,
  onPress,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      testID="record-row"
      onPress={() => onPress(exercise)}
      style={styles.card}
    >
      <ExerciseThumbnail exercise={exercise} size={52} />
      <View style={styles.details}>
        <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
        <View style={styles.valueRow}>
          <RecordStar size={15} />
          <Text variant="heading" style={styles.value}>
            {record.kind === "max_weight"
              ? format.weight(record.value)
              : t("repCount", { count: record.reps })}
          </Text>
          <Text variant="caption" tone="muted">
            {format.day(record.localDay)}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    marginBottom: space.sm,
  },
  details: { flex: 1, gap: space.xxs },
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  value: { flexGrow: 1 },
});
