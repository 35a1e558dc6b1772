import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { muscleIntensity, SECONDARY } from "../../../catalog/muscles";
import { MUSCLES } from "../../../catalog/types";
import { Card, Text } from "../../../components";
import { MuscleFigure } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { space } from "../../../theme";
import type { LoggedSet } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { Section } from "../progress/Section";

const ROLES = ["mainMuscles", "helpingMuscles"] as const;

export const MusclesWorked = memo(function MusclesWorked({
  sets,
}: {
  sets: readonly LoggedSet[];
}): ReactElement {
  const { t } = useTranslation(["summary", "common"]);
  const exerciseOf = useAppSelector(selectExerciseOf);
  const intensity = muscleIntensity(
    sets.map((set) => exerciseOf(set.exerciseId)),
  );
  const byRole = groupBy(
    MUSCLES.filter((muscle) => intensity[muscle]),
    (muscle) =>
      intensity[muscle] === SECONDARY ? "helpingMuscles" : "mainMuscles",
  );
  return (
    <Section title={t("musclesWorked")}>
      <Card style={styles.card}>
        <MuscleFigure intensity={intensity} width={160} />
        <View style={styles.words}>
          {ROLES.filter((role) => byRole.has(role)).map((role) => (
            <View key={role} accessible>
              <Text variant="caption" tone="muted">
                {t(role)}
              </Text>
              <Text
                variant={role === "mainMuscles" ? "labelSmall" : "bodySmall"}
              >
                {byRole
                  .get(role)
                  ?.map((muscle) => t(`common:muscle.${muscle}`))
                  .join(", ")}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.sm,
  },
  words: { flex: 1, gap: space.md },
});
