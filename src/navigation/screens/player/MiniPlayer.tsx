import { useIsFocused, useNavigation } from "@react-navigation/native";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import {
  selectLiveWorkout,
  selectSetToDo,
} from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, radius, size, space } from "../../../theme";
import { RestCountdown, Stopwatch, useRestWatch } from "./clocks";

function Capsule(): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const navigation = useNavigation();
  const nameOf = useWorkoutName();
  const live = useAppSelector(selectLiveWorkout);
  const set = useAppSelector(selectSetToDo);
  if (!live) return null;

  const isResting = live.plan.restDeadline !== null;
  const position = set
    ? t("setOf", { number: set.number, total: set.count })
    : t("common:setCount", { count: live.sets.length });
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
            {set?.exercise.name ?? nameOf(live.workout)}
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
        {isResting ? (
          <RestCountdown plan={live.plan} variant="stat" tone="onInk" />
        ) : (
          <Stopwatch
            since={live.workout.startedAt}
            variant="label"
            tone="onInk"
          />
        )}
        <Icon icon={ChevronUp} tone="onInk" />
      </Card>
    </View>
  );
}

/** Stands above the tabs, which stay mounted under every other screen. */
export function MiniPlayer(): ReactNode {
  useRestWatch();
  return useIsFocused() && <Capsule />;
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
    borderRadius: radius.round,
  },
  words: { flex: 1 },
});
