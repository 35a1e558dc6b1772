import Info from "lucide-react-native/icons/info";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Card, Icon, Text, Touchable } from "../../../components";
import { CompactExerciseCautions } from "../../../components/exercise/ExerciseCautions";
import { ExerciseVideo } from "../../../components/exercise/ExerciseVideo";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseNote } from "../../../store/profile/selectors";
import { MAX_FONT_SCALE, radius, space, useTheme } from "../../../theme";
import { HowToSheet } from "./HowToSheet";
import type { PlayerLayout } from "./usePlayerLayout";

const MAX_CUES_BELOW_CLIP = 3;
/** Above this scale "zusammenführen" is wider than the cue column of a 360-point screen. */
const MAX_FONT_SCALE_BESIDE_CLIP = 1.35;
const THREE_LINE_CUE_HEIGHT = 59;

interface GuidanceProps {
  exercise: Exercise;
  layout: PlayerLayout;
  /** It stays mounted during a rest, so that one video player serves all sets of the exercise. */
  isHidden: boolean;
  isClipOnly: boolean;
}

/** The clip and as many cues as fit. It fills the Player's remaining height. */
export function Guidance({
  exercise,
  layout: { isTall, cueVariant },
  isHidden,
  isClipOnly,
}: GuidanceProps): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const maxFontScale = isTall ? MAX_FONT_SCALE : MAX_FONT_SCALE_BESIDE_CLIP;
  const note = useAppSelector((state) =>
    selectExerciseNote(state, exercise.id),
  );
  const [showsAll, setShowsAll] = useState(false);
  const { fontScale } = useWindowDimensions();
  const minHeight = THREE_LINE_CUE_HEIGHT * Math.min(fontScale, maxFontScale);
  const isSideBySide = !isTall && !isClipOnly;

  return (
    <Card
      padded={false}
      style={[styles.card, isSideBySide && styles.sideBySide]}
    >
      <View
        style={
          isSideBySide
            ? [styles.pictureBeside, { minHeight }]
            : styles.pictureAbove
        }
      >
        <ExerciseVideo
          key={exercise.id}
          exercise={exercise}
          isHidden={isHidden}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Touchable
        testID="cues"
        accessibilityHint={t("howTo")}
        style={[isSideBySide && styles.fill, isClipOnly && styles.hidden]}
        onPress={() => setShowsAll(true)}
      >
        <View
          style={[styles.cues, isTall ? styles.cuesBelow : styles.cuesBeside]}
        >
          {exercise.cautions.length > 0 && (
            <View style={styles.cautions}>
              <CompactExerciseCautions exercise={exercise} />
            </View>
          )}
          {note !== "" && (
            <View style={styles.cue}>
              <Icon icon={StickyNote} tone="record" size={14} />
              <Text
                variant="captionStrong"
                tone="record"
                numberOfLines={2}
                maxFontSizeMultiplier={maxFontScale}
                style={styles.fill}
              >
                {note}
              </Text>
            </View>
          )}
          {exercise.cues
            .slice(0, isTall ? MAX_CUES_BELOW_CLIP : undefined)
            .map((cue, index) => (
              <View key={index} style={styles.cue}>
                <View
                  style={[
                    styles.bullet,
                    { backgroundColor: colors.musclePrimary },
                  ]}
                />
                <Text
                  variant={cueVariant}
                  maxFontSizeMultiplier={maxFontScale}
                  style={styles.fill}
                >
                  {cue}
                </Text>
              </View>
            ))}
          {note === "" && exercise.cues.length === 0 && (
            <View style={styles.cue}>
              <Icon icon={Info} tone="muted" size={16} />
              <Text variant="caption" tone="muted" style={styles.fill}>
                {t("addNote")}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {showsAll && (
        <HowToSheet
          exercise={exercise}
          note={note}
          onClose={() => setShowsAll(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexGrow: 1 },
  hidden: { display: "none" },
  sideBySide: { flexDirection: "row" },
  pictureAbove: { flexGrow: 1, minHeight: 96 },
  pictureBeside: { width: "44%" },
  cues: { rowGap: space.xs },
  cuesBelow: { paddingLeft: space.md, paddingBottom: space.md },
  // A cue that does not fit wraps into a second column, out of sight, rather than being cut in half.
  cuesBeside: {
    position: "absolute",
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    flexWrap: "wrap",
    justifyContent: "center",
    overflow: "hidden",
  },
  cautions: { width: "100%", paddingRight: space.sm },
  cue: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingRight: space.sm,
  },
  bullet: {
    width: 3,
    alignSelf: "stretch",
    marginVertical: 3,
    borderRadius: radius.round,
  },
});
