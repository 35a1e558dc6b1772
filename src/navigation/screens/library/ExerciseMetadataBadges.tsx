import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseMetadata } from "../../../catalog/types";
import { Badge } from "../../../components";

export function ExerciseMetadataBadges({
  exercise,
}: {
  exercise: ExerciseMetadata;
}): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const { dumbbells, perSide } = exercise;
  const isTimed = exercise.metric === "duration";

  function getLoadLabel(): string {
    if (dumbbells === 0) return t("common:equipment.bodyweight");
    if (exercise.allowsOneDumbbell) return t("metadata.oneOrTwoDumbbells");
    return t("metadata.dumbbells", { count: dumbbells });
  }

  return (
    <View style={styles.badges}>
      <Badge label={t(`common:level.${exercise.level}`)} />
      <Badge label={getLoadLabel()} />
      {dumbbells > 0 && exercise.allowsBodyweight && (
        <Badge label={t("metadata.unloaded")} />
      )}
      {exercise.equipment.map((item) => (
        <Badge key={item} label={t(`common:equipment.${item}`)} />
      ))}
      {exercise.isOnFloor && <Badge label={t("metadata.onFloor")} />}
      {isTimed && (
        <Badge
          label={t(perSide ? "metadata.timedPerSide" : "metadata.timed")}
        />
      )}
      {!isTimed && perSide && <Badge label={t("metadata.perSide")} />}
      {exercise.alternatesSides && <Badge label={t("metadata.alternating")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
