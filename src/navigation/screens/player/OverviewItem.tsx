import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Touchable } from "../../../components";
import { ExerciseLabel } from "../../../components/exercise/ExerciseLabel";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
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
  const caption = [
    t("setsDone", { done: loggedCount, total: plannedSets.length }),
    ...(skippedCount > 0 ? [t("setsSkipped", { count: skippedCount })] : []),
  ].join(" · ");

  return (
    <View testID="overview-item">
      <Touchable
        aria-expanded={isExpanded}
        style={styles.head}
        onPress={onToggle}
      >
        <ExerciseLabel exercise={exercise} caption={caption} />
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
  actions: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
