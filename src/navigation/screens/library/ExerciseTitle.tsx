import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getSectionKey } from "../../../catalog/sections";
import type { Exercise } from "../../../catalog/types";
import { Text } from "../../../components";
import { space } from "../../../theme";

export function ExerciseTitle({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.title}>
      <Text variant="overline" tone="muted">
        {t(getSectionKey(exercise))}
      </Text>
      <Text role="heading" variant="cardTitle">
        {exercise.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: space.xs } });
