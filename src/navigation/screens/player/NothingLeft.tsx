import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import { space } from "../../../theme";
import { AddExercise } from "./AddExercise";

/** The Player with no set to do: before an empty workout's first exercise, or after the last. */
export function NothingLeft({ hasSets }: { hasSets: boolean }): ReactElement {
  const { t } = useTranslation("player");
  return (
    <View style={styles.middle}>
      <Text role="heading" variant="headlineSmall" align="center">
        {t(hasSets ? "allDoneTitle" : "emptyTitle")}
      </Text>
      <Text tone="muted" align="center">
        {t(hasSets ? "allDoneMessage" : "emptyMessage")}
      </Text>
      <AddExercise variant={hasSets ? "outlined" : "primary"} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", gap: space.lg },
});
