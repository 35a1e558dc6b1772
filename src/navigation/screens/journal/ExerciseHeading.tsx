import { useNavigation } from "@react-navigation/native";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { ExerciseNoteSheet } from "../../../components/workout/ExerciseNoteSheet";
import { useAppSelector } from "../../../store/hooks";
import {
  selectExerciseNote,
  selectExerciseGetter,
} from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";

interface ExerciseHeadingProps {
  exerciseId: string;
  /** The other exercises of its superset. */
  partnerIds: readonly string[];
}

export function ExerciseHeading({
  exerciseId,
  partnerIds,
}: ExerciseHeadingProps): ReactElement {
  const { t } = useTranslation(["journal", "sets"]);
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const exercise = getExercise(exerciseId);
  const note = useAppSelector((state) => selectExerciseNote(state, exerciseId));
  const [isNoting, setIsNoting] = useState(false);
  const partnerNames = partnerIds.map((id) => getExercise(id).name).join(", ");
  const captions = [
    partnerNames && t("sets:supersetWith", { exercises: partnerNames }),
    exercise.perSide &&
      t(exercise.metric === "reps" ? "sets:repsPerSide" : "sets:timePerSide"),
    note,
  ].filter(Boolean);
  return (
    <View style={[styles.line, styles.heading]}>
      <Touchable
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId })}
        style={[styles.line, styles.fill]}
      >
        <ExerciseThumbnail exercise={exercise} size={48} />
        <View style={styles.fill}>
          <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {exercise.name}
          </Text>
          {captions.map((caption, index) => (
            <Text key={index} variant="caption" tone="muted">
              {caption}
            </Text>
          ))}
        </View>
      </Touchable>
      <IconButton
        icon={StickyNote}
        label={t("exerciseNote", { exercise: exercise.name })}
        variant="plain"
        tone="muted"
        onPress={() => setIsNoting(true)}
      />
      {isNoting && (
        <ExerciseNoteSheet
          exercise={exercise}
          onClose={() => setIsNoting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  heading: { padding: space.md, paddingRight: space.xxs },
  fill: { flex: 1 },
});
