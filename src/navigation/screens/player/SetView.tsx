import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, IconButton, Text } from "../../../components";
import type { SetToDo } from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { LiveWorkout } from "../../../training/types";
import { Guidance } from "./Guidance";
import { LiveSwapSheet } from "./LiveSwapSheet";
import { SensorStatus } from "./SensorStatus";
import { SetEntry } from "./SetEntry";

/** A longer name is set smaller, to leave the picture its room. */
const LONG_NAME = 18;

export function SetView({
  live,
  set,
}: {
  live: LiveWorkout;
  set: SetToDo;
}): ReactElement {
  const { t } = useTranslation("player");
  const [isSwapping, setIsSwapping] = useState(false);
  const { exercise, number, count } = set;
  return (
    <>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text
            role="heading"
            variant={exercise.name.length > LONG_NAME ? "heading" : "cardTitle"}
            numberOfLines={2}
          >
            {exercise.name}
          </Text>
          <View style={[styles.line, styles.position]}>
            <Text variant="heading" tone="muted">
              {t("setOf", { number, total: count })}
            </Text>
            {number === count && (
              <Badge
                icon={Flag}
                label={t(set.isLastOfWorkout ? "finalSet" : "lastSet")}
              />
            )}
          </View>
        </View>
        <IconButton
          icon={ArrowLeftRight}
          label={t("swapExercise", { name: exercise.name })}
          onPress={() => setIsSwapping(true)}
        />
      </View>
      <Guidance exercise={exercise} />
      <SensorStatus />
      <SetEntry key={set.slot} set={set} />
      {isSwapping && (
        <LiveSwapSheet
          plan={live.plan}
          item={set.item}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  words: { flex: 1 },
  position: { flexWrap: "wrap", minHeight: 26 },
});
