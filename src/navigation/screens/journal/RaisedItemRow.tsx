import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { formatPlannedSets } from "../../../i18n/plannedSets";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { toWeightKey } from "../../../training/equipment/weights";
import { hasUniformWeight } from "../../../training/templates/templates";
import { INCREMENT } from "../../../training/progression/loadScale";
import { getHardestWeight } from "../../../training/templates/planNext";
import { createMeasure } from "../../../training/measures";
import type { TemplateItem } from "../../../training/types";
import { ChangeBadge } from "../progress/ChangeBadge";

interface RaisedItemRowProps {
  item: TemplateItem;
  previousItem: TemplateItem;
}

export function RaisedItemRow(props: RaisedItemRowProps): ReactElement {
  const { exerciseId, sets } = props.item;
  const format = useFormat();
  const exercise = useAppSelector(selectExerciseGetter)(exerciseId);
  return (
    <View accessible testID="planned-exercise" style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <View style={styles.details}>
        <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
        <Increment exercise={exercise} {...props} />
        {!hasUniformWeight(sets) && (
          <Text variant="caption" tone="muted">
            {formatPlannedSets(sets, exercise, format).join("\n")}
          </Text>
        )}
      </View>
    </View>
  );
}

/** How the item's hardest set changed. */
function Increment({
  exercise: { loadType, metric },
  item,
  previousItem,
}: RaisedItemRowProps & { exercise: Exercise }): ReactElement {
  const { t } = useTranslation(["journal", "customWorkouts"]);
  const format = useFormat();
  const weightKg = getHardestWeight(item, loadType);
  const previousKg = getHardestWeight(previousItem, loadType);
  if (weightKg === null || previousKg === null) {
    return (
      <Text variant="bodySmall" tone="muted">
        {t("customWorkouts:suggested")}
      </Text>
    );
  }
  const keyChange = toWeightKey(weightKg) - toWeightKey(previousKg);
  const isOnDial = loadType === "dumbbell";
  return (
    <>
      <View style={styles.change}>
        <Text variant="bodySmall" tone="muted">
          {keyChange !== 0 && `${format.load(previousKg, loadType)} → `}
          <Text variant="labelSmall">{format.load(weightKg, loadType)}</Text>
        </Text>
        {keyChange > 0 && (
          <ChangeBadge by={weightKg - previousKg} write={format.weight} />
        )}
        {keyChange === 0 && !isOnDial && (
          <ChangeBadge
            by={INCREMENT[metric]}
            write={(amount) => format.measure(createMeasure(metric, amount))}
          />
        )}
      </View>
      {keyChange <= 0 && isOnDial && (
        <Text variant="caption" tone="muted">
          {t(keyChange === 0 ? "plan.atTop" : "plan.aboveTop")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  details: { flex: 1 },
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
