import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getThumbnail } from "../../catalog/thumbnails";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectExerciseGetter } from "../../store/profile/selectors";
import { radius, useTheme } from "../../theme";
import { fold } from "../../utils/text";
import { Text } from "../Text";

const MAX_INITIALS = 3;

interface ExerciseThumbnailProps {
  exercise: Pick<Exercise, "id">;
  size: number;
}

/** Distinguishes custom exercises, which have no image. */
function Initials({ exercise, size }: ExerciseThumbnailProps): ReactElement {
  const { name } = useAppSelector(selectExerciseGetter)(exercise.id);
  const initials = fold(name)
    .split(" ", MAX_INITIALS)
    .map(([initial]) => initial)
    .join("");
  return (
    <Text
      variant="label"
      tone="muted"
      maxFontSizeMultiplier={1}
      style={{ fontSize: size * 0.28, lineHeight: size }}
    >
      {initials.toUpperCase()}
    </Text>
  );
}

/** Hidden from screen readers, because the exercise's name is always next to it. */
export function ExerciseThumbnail({
  exercise,
  size,
}: ExerciseThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const source = getThumbnail(exercise.id);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors.soft },
      ]}
    >
      {source ? (
        <Image
          alt=""
          source={source}
          recyclingKey={exercise.id}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Initials exercise={exercise} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.row,
  },
});
