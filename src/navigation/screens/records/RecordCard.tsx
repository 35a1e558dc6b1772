import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Card, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import type { DatedRecord } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectDial } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { RecordStar } from "./RecordStar";
import { formatRecordValue } from "./recordWords";
import { SmallDial } from "./SmallDial";

interface RecordCardProps {
  exercise: Exercise;
  /** The headline record of `exercise`. */
  record: DatedRecord;
  onPress: (exercise: Exercise) => void;
}

export const RecordCard = memo(function RecordCard({
  exercise,
  record,
  onPress,
}: RecordCardProps): ReactElement {
  const format = useFormat();
  const dial = useAppSelector(selectDial);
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
            {formatRecordValue(record, exercise.loadType, format)}
          </Text>
          <Text variant="caption" tone="muted">
            {format.day(record.localDay)}
          </Text>
        </View>
      </View>
      {exercise.loadType === "dumbbell" && (
        <SmallDial dial={dial} heaviestKg={record.weightKg} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
  },
  details: { flex: 1, gap: space.xxs },
  valueRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  value: { marginRight: space.xxs },
});
