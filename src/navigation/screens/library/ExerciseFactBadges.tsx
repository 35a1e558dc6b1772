import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseFacts } from "../../../catalog/types";
import { Badge } from "../../../components";

export function ExerciseFactBadges({
  exercise,
}: {
  exercise: ExerciseFacts;
}): ReactElement {
  const { t } = useTranslation(["library", "exercise", "common"]);
  return (
    <View style={styles.badges}>
      <Badge label={t(`common:level.${exercise.level}`)} />
      <Badge label={t("facts.dumbbells", { count: exercise.dumbbells })} />
      <Badge
        label={t(
          exercise.needsBench ? "exercise:bench" : "exercise:filter.noBench",
        )}
      />
      {exercise.perSide && <Badge label={t("facts.perSide")} />}
      {exercise.allowsBodyweight && <Badge label={t("facts.unloaded")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
