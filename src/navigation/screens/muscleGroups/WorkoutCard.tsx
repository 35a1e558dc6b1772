import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card, Icon, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseOf,
  selectMinutesOf,
  selectUsableSwaps,
} from "../../../store/setup/selectors";
import { radius, space } from "../../../theme";
import { applyStandingSwaps } from "../../../training/templates";
import type { Template } from "../../../training/types";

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
  const exerciseOf = useAppSelector(selectExerciseOf);
  const minutesOf = useAppSelector(selectMinutesOf);
  const items = applyStandingSwaps(
    template.items,
    useAppSelector(selectUsableSwaps),
  );
  const exercises = items.map((item) => exerciseOf(item.exerciseId));
  const facts = [
    t("minutes", { minutes: minutesOf(items) }),
    t("exerciseCount", { count: items.length }),
    ...(exercises.some((exercise) => exercise.needsBench)
      ? [t("workouts:needsBench")]
      : []),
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
            {facts.join(" · ")}
          </Text>
        </View>
        {template.source === "user" && (
          <Badge
            tone={template.plannedFrom ? "live" : "ink"}
            label={t(
              template.plannedFrom ? "workouts:planned" : "workouts:own",
            )}
          />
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
