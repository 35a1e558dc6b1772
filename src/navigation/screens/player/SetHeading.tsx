import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Flag from "lucide-react-native/icons/flag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, IconButton, Text } from "../../../components";
import type { UpcomingSet } from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { ActiveWorkout } from "../../../training/types";
import { RecordHint } from "../records/RecordHint";
import { ActiveSwapSheet } from "./ActiveSwapSheet";
import { FollowingSetNotice } from "./SetNotices";
import { useSetLabel } from "./useSetLabel";

/** A longer name is set smaller, to leave the picture its room. */
const LONG_NAME = 18;

export function SetHeading({
  activeWorkout,
  set,
  canSwap,
}: {
  activeWorkout: ActiveWorkout;
  set: UpcomingSet;
  canSwap: boolean;
}): ReactElement {
  const { t } = useTranslation("player");
  const [isSwapping, setIsSwapping] = useState(false);
  const getSetLabel = useSetLabel();
  const { exercise } = set;
  return (
    <View>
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
              {getSetLabel(set)}
            </Text>
            <RecordHint
              set={set}
              fallback={
                set.isLastOfItem &&
                set.kind !== "warmup" && (
                  <Badge
                    icon={Flag}
                    label={t(set.isLastOfWorkout ? "finalSet" : "lastSet")}
                  />
                )
              }
            />
          </View>
        </View>
        {canSwap && (
          <IconButton
            icon={ArrowLeftRight}
            label={t("swapExercise", { name: exercise.name })}
            onPress={() => setIsSwapping(true)}
          />
        )}
      </View>
      <FollowingSetNotice set={set} />
      {isSwapping && (
        <ActiveSwapSheet
          activeWorkout={activeWorkout}
          item={set.item}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", columnGap: space.sm },
  words: { flex: 1 },
  position: { flexWrap: "wrap", minHeight: 26 },
});
