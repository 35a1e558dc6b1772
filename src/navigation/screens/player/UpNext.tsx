import Check from "lucide-react-native/icons/check";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { ExerciseVideo } from "../../../components/exercise/ExerciseVideo";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import {
  selectPlayerSensorStatus,
  selectTargetWeightKg,
} from "../../../store/sensor/playerStatus";
import { selectLiveDialKg } from "../../../store/sensor/selectors";
import type { SetToDo } from "../../../store/workout/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  space,
  useTheme,
} from "../../../theme";
import type { LoggedSet } from "../../../training/types";
import { isSameWeight } from "../../../training/weights";
import { preventLineBreaks } from "../../../utils/text";
import { SensorDialBadge } from "./SensorDialBadge";
import { usePlayerLayout } from "./usePlayerLayout";

function DialAdvice({
  toKg,
  fromKg,
}: {
  toKg: number;
  fromKg: number;
}): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const weight = preventLineBreaks(useFormat().weight(toKg));
  const turnVariant = usePlayerLayout().isTall ? "heading" : "label";
  const mustTurn = toKg > 0 && !isSameWeight(toKg, fromKg);
  return (
    <View style={[styles.dial, { backgroundColor: colors.soft }]}>
      <Icon
        icon={mustTurn ? RotateCw : Check}
        tone={mustTurn ? "ink" : "muted"}
        size={17}
        bold
      />
      <Text
        variant={mustTurn ? turnVariant : "row"}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        tone={mustTurn ? "ink" : "muted"}
        style={styles.words}
      >
        {toKg === 0
          ? t("noDumbbell")
          : t(mustTurn ? "turnDial" : "keepDial", { weight })}
      </Text>
      {toKg > 0 && <SensorDialBadge />}
    </View>
  );
}

interface UpNextProps {
  next: SetToDo;
  previous: Pick<LoggedSet, "exerciseId" | "weightKg"> | undefined;
}

/** Before a new exercise it shows the clip and the set-up too. */
export function UpNext({ next, previous }: UpNextProps): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const format = useFormat();
  const liveDialKg = useAppSelector(selectLiveDialKg);
  // The sensor row and the setup text do not both fit on a 640-point screen.
  const hasSensorRow = useAppSelector(selectPlayerSensorStatus) !== "hidden";
  const { isTall } = usePlayerLayout();
  const targetKg = useAppSelector(selectTargetWeightKg);
  const { exercise, item } = next;
  const isNewExercise = previous?.exerciseId !== exercise.id;
  return (
    <Card testID="up-next" padded={false}>
      <View style={styles.body}>
        {isNewExercise ? (
          <ExerciseVideo
            key={exercise.id}
            exercise={exercise}
            style={styles.clip}
          />
        ) : (
          <ExerciseThumbnail exercise={exercise} size={64} />
        )}
        <View style={styles.words}>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t("upNext")} ·{" "}
            {t("setOf", { number: next.number, total: next.count })}
          </Text>
          <Text
            role="heading"
            variant="label"
            maxFontSizeMultiplier={
              isNewExercise ? MINIMAL_FONT_SCALE : LIMITED_FONT_SCALE
            }
          >
            {exercise.name}
          </Text>
          <Text
            variant={isTall ? "row" : "bodySmall"}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {format.set({ reps: item.targetReps, weightKg: targetKg })}
            {exercise.perSide && ` · ${t("sets:perSide")}`}
          </Text>
        </View>
      </View>
      {isNewExercise && (isTall || !hasSensorRow) && exercise.setup !== "" && (
        <Text
          variant={isTall ? "body" : "caption"}
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.setup}
        >
          {exercise.setup}
        </Text>
      )}
      {!next.isFreeWeight && (
        <DialAdvice
          toKg={targetKg}
          fromKg={liveDialKg ?? previous?.weightKg ?? 0}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  clip: { width: 92, height: 92 },
  words: { flex: 1 },
  setup: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  dial: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
});
