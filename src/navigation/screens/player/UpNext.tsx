import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { ExerciseVideo } from "../../../components/exercise/ExerciseVideo";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectTargetWeightKg } from "../../../store/sensor/playerStatus";
import { selectDialInstruction } from "../../../store/workout/dialInstruction";
import type { UpcomingSet } from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, MINIMAL_FONT_SCALE, space } from "../../../theme";
import { createSetResult } from "../../../training/measures";
import type { LoggedSet } from "../../../training/types";
import { DialInstruction, DialTurn } from "./DialInstruction";
import { usePlayerLayout } from "./usePlayerLayout";
import { useSetLabel } from "./useSetLabel";

/** Below the dial on a short screen. The set's how-to sheet has the whole text. */
const MAX_SETUP_LINES = 4;

interface UpNextProps {
  next: UpcomingSet;
  /** The workout's logged sets. */
  loggedSets: readonly LoggedSet[];
}

/** Leads with the dial when the weight changes. Another exercise adds its clip, and its first set the setup. */
export function UpNext({ next, loggedSets }: UpNextProps): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const format = useFormat();
  const getSetLabel = useSetLabel();
  const { isTall, fitsSetupWithDial } = usePlayerLayout();
  const targetKg = useAppSelector(selectTargetWeightKg);
  const mustTurn = useAppSelector(selectDialInstruction) === "turnDial";
  const { exercise, target } = next;
  const isNewExercise = loggedSets.at(-1)?.exerciseId !== exercise.id;
  const showsSetup =
    !loggedSets.some(({ exerciseId }) => exerciseId === exercise.id) &&
    exercise.setup !== "" &&
    (fitsSetupWithDial || !mustTurn);
  const sides = exercise.perSide ? ` ${t("sets:perSide")}` : "";

  const name = (
    <Text
      role="heading"
      variant={isTall ? "heading" : "label"}
      maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
      style={styles.name}
    >
      {exercise.name}
    </Text>
  );

  return (
    <Card testID="up-next" padded={false}>
      {mustTurn ? (
        <View style={styles.padded}>
          <View style={styles.heading}>
            {name}
            <Text
              variant={isTall ? "row" : "caption"}
              tone="muted"
              maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            >
              {(!isNewExercise || next.round) && `${getSetLabel(next)} · `}
              {format.measure(target) + sides}
            </Text>
          </View>
          <DialTurn
            clip={
              <ExerciseVideo
                key={exercise.id}
                exercise={exercise}
                style={styles.fill}
              />
            }
          />
        </View>
      ) : (
        <View style={[styles.padded, styles.row]}>
          {isNewExercise ? (
            <ExerciseVideo
              key={exercise.id}
              exercise={exercise}
              style={styles.clip}
            />
          ) : (
            <ExerciseThumbnail exercise={exercise} size={64} />
          )}
          <View style={styles.fill}>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t("upNext")} · {getSetLabel(next)}
            </Text>
            {name}
            <Text variant="figure" maxFontSizeMultiplier={1}>
              {format.set(createSetResult(target, targetKg), exercise.loadType)}
              <Text variant="caption" tone="muted">
                {sides}
              </Text>
            </Text>
          </View>
        </View>
      )}
      {showsSetup && (
        <Text
          variant={isTall ? "bodySmall" : "caption"}
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          numberOfLines={mustTurn && !isTall ? MAX_SETUP_LINES : undefined}
          style={styles.setup}
        >
          {exercise.setup}
        </Text>
      )}
      <DialInstruction />
    </Card>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  name: { flexShrink: 1 },
  clip: { width: 80, height: 80 },
  fill: { flex: 1 },
  setup: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
