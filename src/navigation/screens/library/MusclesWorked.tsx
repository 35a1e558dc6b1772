import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getMuscleIntensity } from "../../../catalog/muscles";
import type { ExerciseMetadata, Muscle } from "../../../catalog/types";
import { Card, Text } from "../../../components";
import { MuscleFigure } from "../../../components/exercise";
import { radius, space, useTheme } from "../../../theme";

export function MusclesWorked({
  exercise,
}: {
  exercise: ExerciseMetadata;
}): ReactElement {
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <MuscleFigure intensity={getMuscleIntensity([exercise])} width={250} />
      <View style={styles.legends}>
        <Legend
          title={t("muscles.primary")}
          color={colors.musclePrimary}
          muscles={exercise.primaryMuscles}
        />
        <Legend
          title={t("muscles.secondary")}
          color={colors.muscleSecondary}
          muscles={exercise.secondaryMuscles}
        />
      </View>
    </Card>
  );
}

interface LegendProps {
  title: string;
  color: string;
  muscles: Muscle[];
}

function Legend({ title, color, muscles }: LegendProps): ReactNode {
  const { t } = useTranslation();
  if (muscles.length === 0) return null;
  return (
    <View accessible style={styles.legend}>
      <View style={styles.key}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Text variant="caption" tone="muted">
          {title}
        </Text>
      </View>
      <Text variant="labelSmall" align="center">
        {muscles.map((muscle) => t(`muscle.${muscle}`)).join("\n")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.xs, paddingTop: space.sm },
  legends: { flexDirection: "row", alignSelf: "stretch", gap: space.sm },
  legend: { flex: 1, alignItems: "center", gap: space.xxs },
  key: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
