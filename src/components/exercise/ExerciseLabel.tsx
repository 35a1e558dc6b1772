import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../catalog/types";
import { LIMITED_FONT_SCALE, MINIMAL_FONT_SCALE, space } from "../../theme";
import { Text } from "../Text";
import { ExerciseThumbnail } from "./ExerciseThumbnail";

const THUMBNAIL_SIZE = 52;

interface ExerciseLabelProps {
  exercise: Exercise;
  caption: string;
}

/** A thumbnail beside the exercise's name and a caption. It fills the free width of a row. */
export function ExerciseLabel({
  exercise,
  caption,
}: ExerciseLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Text variant="labelSmall" maxFontSizeMultiplier={MINIMAL_FONT_SCALE}>
          {exercise.name}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  texts: { flex: 1, gap: space.xxs },
});
