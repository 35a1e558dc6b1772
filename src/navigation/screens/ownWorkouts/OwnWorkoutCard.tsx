import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconButton, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { space } from "../../../theme";
import type { Template } from "../../../training/types";
import { DragHandle } from "./Reordering";
import { useTemplateSummary } from "./useTemplateSummary";

const THUMBNAILS = 4;

interface OwnWorkoutCardProps {
  template: Template;
  onOpen: () => void;
  onMore: () => void;
}

export function OwnWorkoutCard({
  template: { name, muscleGroup, items },
  onOpen,
  onMore,
}: OwnWorkoutCardProps): ReactElement {
  const { t } = useTranslation(["ownWorkouts", "common"]);
  const summary = useTemplateSummary(items);
  return (
    <Card padded={false} style={styles.card}>
      <Touchable testID="own-workout" onPress={onOpen} style={styles.body}>
        <Text variant="overline" tone="muted">
          {t(`common:muscleGroup.${muscleGroup}`)}
        </Text>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
        <View aria-hidden style={styles.thumbnails}>
          {items.slice(0, THUMBNAILS).map(({ exerciseId }, index) => (
            <ExerciseThumbnail
              key={index}
              exercise={{ id: exerciseId }}
              size={48}
            />
          ))}
          {items.length > THUMBNAILS && (
            <Text variant="captionStrong" tone="muted">
              +{items.length - THUMBNAILS}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.controls}>
        <IconButton
          icon={Ellipsis}
          label={t("options", { name })}
          variant="plain"
          onPress={onMore}
        />
        <DragHandle />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  body: { flex: 1, gap: space.xxs, padding: space.lg, paddingRight: 0 },
  thumbnails: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: space.sm,
  },
  controls: {
    justifyContent: "space-between",
    padding: space.xs,
    paddingBottom: space.lg,
  },
});
