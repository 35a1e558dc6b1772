import Info from "lucide-react-native/icons/info";
import StickyNote from "lucide-react-native/icons/sticky-note";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Exercise } from "../../../catalog/types";
import { Card, Icon, Text, Touchable } from "../../../components";
import { ExerciseVideo } from "../../../components/exercise/ExerciseVideo";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseNote } from "../../../store/setup/selectors";
import { radius, space, useTheme } from "../../../theme";
import { HowToSheet } from "./HowToSheet";

/** From this height of screen on, the picture has a row to itself. */
const TALL_SCREEN = 800;

/** The clip and as many cues as fit. It takes whatever height the Player has to spare. */
export function Guidance({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTall =
    useWindowDimensions().height - insets.top - insets.bottom >= TALL_SCREEN;
  const note = useAppSelector((state) =>
    selectExerciseNote(state, exercise.id),
  );
  const [showsAll, setShowsAll] = useState(false);

  return (
    <Card padded={false} style={[styles.card, !isTall && styles.sideBySide]}>
      <View style={isTall ? styles.pictureAbove : styles.pictureBeside}>
        <ExerciseVideo
          key={exercise.id}
          exercise={exercise}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Touchable
        testID="cues"
        accessibilityHint={t("howTo")}
        style={!isTall && styles.fill}
        onPress={() => setShowsAll(true)}
      >
        <View
          style={[styles.cues, isTall ? styles.cuesBelow : styles.cuesBeside]}
        >
          {note !== "" && (
            <View style={styles.cue}>
              <Icon icon={StickyNote} tone="record" size={14} />
              <Text
                variant="captionStrong"
                tone="record"
                numberOfLines={2}
                style={styles.fill}
              >
                {note}
              </Text>
            </View>
          )}
          {exercise.cues.slice(0, isTall ? 3 : undefined).map((cue, index) => (
            <View key={index} style={styles.cue}>
              <View
                style={[
                  styles.bullet,
                  { backgroundColor: colors.musclePrimary },
                ]}
              />
              <Text variant={isTall ? "row" : "caption"} style={styles.fill}>
                {cue}
              </Text>
            </View>
          ))}
          {note === "" && exercise.cues.length === 0 && (
            <View style={styles.cue}>
              <Icon icon={Info} tone="muted" size={16} />
              <Text variant="caption" tone="muted">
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
  sideBySide: { flexDirection: "row" },
  pictureAbove: { flexGrow: 1, minHeight: 120 },
  pictureBeside: { width: "44%", minHeight: 72 },
  cues: { rowGap: space.xs },
  cuesBelow: { paddingHorizontal: space.lg, paddingBottom: space.md },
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
