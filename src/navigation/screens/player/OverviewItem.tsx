import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import {
  getItemSets,
  getLoggedSets,
  hasOpenSets,
} from "../../../training/workout/plan";
import { OverviewActions, type OverviewActionsProps } from "./OverviewActions";
import { OverviewSets } from "./OverviewSets";

interface OverviewItemProps extends OverviewActionsProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function OverviewItem({
  isExpanded,
  onToggle,
  ...actions
}: OverviewItemProps): ReactElement {
  const { activeWorkout, item } = actions;
  const { t } = useTranslation("player");
  const exercise = useAppSelector(selectExerciseGetter)(item.exerciseId);
  const plannedSets = getItemSets(activeWorkout.plan, item.id);
  const loggedCount = getLoggedSets(activeWorkout, item.id).length;
  const skippedCount = plannedSets.filter((set) => set.isSkipped).length;

  return (
    <View testID="overview-item">
      <Touchable
        aria-expanded={isExpanded}
        style={styles.head}
        onPress={onToggle}
      >
        <ExerciseThumbnail exercise={exercise} size={48} />
        <View style={styles.text}>
          <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {exercise.name}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t("setsDone", { done: loggedCount, total: plannedSets.length })}
            {skippedCount > 0 &&
              ` · ${t("setsSkipped", { count: skippedCount })}`}
          </Text>
        </View>
        {!hasOpenSets(activeWorkout, item.id) && loggedCount > 0 && (
          <Icon icon={CircleCheck} tone="live" />
        )}
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          tone="muted"
          size={18}
        />
      </Touchable>
      {isExpanded && (
        <>
          <OverviewSets
            activeWorkout={activeWorkout}
            itemId={item.id}
            exercise={exercise}
          />
          <View style={styles.actions}>
            <OverviewActions {...actions} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
  },
  text: { flex: 1 },
  actions: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
