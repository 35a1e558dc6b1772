import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  radius,
  space,
} from "../../../theme";
import type { DayStatus } from "../../../training/schedule/schedule";
import type { TemplateItem } from "../../../training/types";
import { useTemplateSummary } from "../customWorkouts/useTemplateSummary";

/** This many fit across a 360-point screen. */
const MAX_THUMBNAIL_COUNT = 5;
const THUMBNAIL_SIZE = 52;

interface TodayCardProps {
  status: DayStatus;
  title: string;
  /** Where the workout stands in its program. */
  position?: string;
  note: string | undefined;
  items: TemplateItem[];
  startLabel?: string;
  onStart: () => void;
  /** Secondary actions. */
  children?: ReactNode;
}

export function TodayCard({
  status,
  title,
  position,
  note,
  items,
  startLabel,
  onStart,
  children,
}: TodayCardProps): ReactElement {
  const { t } = useTranslation("home");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const summary = useTemplateSummary(items);
  const exercises = items.map(({ exerciseId }) => getExercise(exerciseId));

  function getDueLabel(): string {
    if (status.kind === "due") return t("today");
    return status.nextDay ? format.day(status.nextDay, "weekday") : t("next");
  }

  return (
    <Card testID="today" style={styles.card}>
      <View style={styles.words}>
        <View style={styles.overlines}>
          <Text variant="overline" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {getDueLabel()}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {summary}
          </Text>
        </View>
        <Text
          role="heading"
          variant="headlineSmall"
          numberOfLines={3}
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {title}
        </Text>
        {position ? <Text variant="captionStrong">{position}</Text> : null}
        {note ? (
          <Text variant="bodySmall" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <View
        accessible
        role="img"
        aria-label={exercises.map(({ name }) => name).join(", ")}
        style={styles.thumbnails}
      >
        {exercises.slice(0, MAX_THUMBNAIL_COUNT).map((exercise, index) => (
          <ExerciseThumbnail
            key={index}
            exercise={exercise}
            size={THUMBNAIL_SIZE}
          />
        ))}
      </View>
      <Button
        testID="today-start"
        variant={status.kind === "due" ? "primary" : "outlined"}
        label={startLabel ?? t("start")}
        trailingIcon={ArrowRight}
        onPress={onStart}
      />
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.listCard },
  words: { gap: space.xs },
  overlines: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    marginBottom: space.xs,
  },
  thumbnails: { flexDirection: "row", gap: 6, marginVertical: space.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    marginVertical: -space.sm,
  },
});
