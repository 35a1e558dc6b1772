import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconButton, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { PlanBadge } from "../../../components/workout/PlanBadge";
import { space } from "../../../theme";
import type { Template } from "../../../training/types";
import { useTemplateSummary } from "./useTemplateSummary";

const THUMBNAILS = 4;

interface CustomWorkoutCardProps {
  template: Template;
  onOpen: () => void;
  onMore: () => void;
}

export function CustomWorkoutCard({
  template,
  onOpen,
  onMore,
}: CustomWorkoutCardProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "common"]);
  const { name, muscleGroup, items } = template;
  const summary = useTemplateSummary(items);
  return (
    <Card padded={false} style={styles.card}>
      <Touchable testID="own-workout" onPress={onOpen} style={styles.body}>
        <Text variant="overline" tone="muted">
          {t(`common:muscleGroup.${muscleGroup}`)}
        </Text>
        <View style={styles.name}>
          <Text variant="heading">{name}</Text>
          <PlanBadge template={template} />
        </View>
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
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
  controls: { padding: space.xs },
});
