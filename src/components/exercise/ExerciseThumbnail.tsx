import { Image } from "expo-image";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { thumbnailOf } from "../../catalog/thumbnails";
import type { Exercise } from "../../catalog/types";
import { radius, useTheme } from "../../theme";
import { Icon } from "../Icon";

interface ExerciseThumbnailProps {
  exercise: Pick<Exercise, "id">;
  size: number;
}

/** It stands beside the exercise's name, so screen readers pass over it. */
export function ExerciseThumbnail({
  exercise,
  size,
}: ExerciseThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const source = thumbnailOf(exercise.id);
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
        <Icon icon={Dumbbell} tone="muted" size={size * 0.42} />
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
