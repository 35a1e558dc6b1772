import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { needsBench } from "../../../catalog/equipment";
import { Badge, Card, Icon, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { PlanBadge } from "../../../components/workout/PlanBadge";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { selectTemplateItemsGetter } from "../../../store/templates/fitting";
import { radius, space } from "../../../theme";
import type { Template } from "../../../training/types";
import { useTemplateSummary } from "../customWorkouts/useTemplateSummary";

const THUMBNAILS_SHOWN = 5;

export function WorkoutCard({
  template,
  testID,
}: {
  template: Template;
  testID: string;
}): ReactElement {
  const { t } = useTranslation(["common", "workouts"]);
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const items = useAppSelector(selectTemplateItemsGetter)(template);
  const exercises = items.map((item) => getExercise(item.exerciseId));
  const summary = useTemplateSummary(items);
  const details = [
    summary,
    ...(exercises.some(needsBench) ? [t("workouts:needsBench")] : []),
  ];
  return (
    <Card
      testID={testID}
      style={styles.card}
      onPress={() =>
        navigation.navigate("Preview", {
          source: { kind: "template", templateId: template.id },
        })
      }
    >
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="heading">{template.name}</Text>
          <Text variant="caption" tone="muted">
            {details.join(" · ")}
          </Text>
        </View>
        <PlanBadge template={template} />
        {template.source === "user" && !template.plannedFrom && (
          <Badge label={t("workouts:custom")} />
        )}
        <Icon icon={ChevronRight} tone="faint" />
      </View>
      <View style={styles.thumbnails}>
        {exercises.slice(0, THUMBNAILS_SHOWN).map((exercise, index) => (
          <ExerciseThumbnail key={index} exercise={exercise} size={52} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.listCard },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, gap: space.xxs },
  thumbnails: { flexDirection: "row", gap: 6 },
});
