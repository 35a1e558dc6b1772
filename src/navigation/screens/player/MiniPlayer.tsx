import { useIsFocused, useNavigation } from "@react-navigation/native";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectRunningTimer,
} from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, size, space } from "../../../theme";
import type { ActiveWorkout } from "../../../training/types";
import { RestCountdown, SetCountdown, Stopwatch } from "./clocks";
import { useSetLabel } from "./useSetLabel";
import { useWorkoutWatch } from "./useWorkoutWatch";

function CapsuleClock({
  activeWorkout,
}: {
  activeWorkout: ActiveWorkout;
}): ReactNode {
  const timer = useAppSelector(selectRunningTimer);
  const { rest } = activeWorkout.plan;
  if (rest) return <RestCountdown rest={rest} variant="stat" tone="onInk" />;
  if (timer) return <SetCountdown timer={timer} variant="stat" tone="onInk" />;
  return (
    <Stopwatch activeWorkout={activeWorkout} variant="label" tone="onInk" />
  );
}

function Capsule(): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const navigation = useNavigation();
  const getWorkoutName = useWorkoutName();
  const getSetLabel = useSetLabel();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const set = useAppSelector(selectCurrentSet);
  if (!activeWorkout) return null;

  const isResting = activeWorkout.plan.rest !== null;
  const position = set
    ? getSetLabel(set)
    : t("common:setCount", { count: activeWorkout.sets.length });
  return (
    <View style={styles.dock}>
      <Card
        testID="mini-player"
        variant="inverted"
        style={styles.capsule}
        onPress={() => navigation.navigate("Workout", { screen: "Player" })}
      >
        <View style={styles.words}>
          <Text
            variant="label"
            tone="onInk"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {set?.exercise.name ?? getWorkoutName(activeWorkout.workout)}
          </Text>
          <Text
            variant="caption"
            tone="mutedOnInk"
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {isResting ? `${t("rest")} · ${position}` : position}
          </Text>
        </View>
        <CapsuleClock activeWorkout={activeWorkout} />
        <Icon icon={ChevronUp} tone="onInk" />
      </Card>
    </View>
  );
}

/** Stands above the tabs, which stay mounted under every other screen. */
export function MiniPlayer({ isHidden }: { isHidden: boolean }): ReactNode {
  useWorkoutWatch();
  return useIsFocused() && !isHidden && <Capsule />;
}

const styles = StyleSheet.create({
  dock: {
    width: "100%",
    maxWidth: size.content,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 60,
    paddingVertical: space.xs,
    paddingLeft: space.xl,
    borderRadius: 30,
  },
  words: { flex: 1 },
});
