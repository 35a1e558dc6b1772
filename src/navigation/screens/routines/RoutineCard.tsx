import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Divider,
  Group,
  IconButton,
  SwitchRow,
  Text,
} from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { SupersetLabel } from "../../../components/workout/SupersetLabel";
import { useFormat } from "../../../hooks/useFormat";
import { formatPlannedSets } from "../../../i18n/plannedSets";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import {
  getChosenItem,
  type RoutineOffer,
} from "../../../store/routines/selectors";
import { space } from "../../../theme";
import type { TemplateItem } from "../../../training/types";
import { groupItems } from "../../../training/workout/setOrder";
import { preventLineBreaks } from "../../../utils/text";

interface RoutineCardProps {
  offer: RoutineOffer;
  isSelected: boolean;
  keptIds: readonly string[];
  onToggle: () => void;
  onToggleVersion: (exerciseId: string) => void;
}

export function RoutineCard({
  offer,
  isSelected,
  keptIds,
  onToggle,
  onToggleVersion,
}: RoutineCardProps): ReactElement {
  const { t } = useTranslation("routines");
  const format = useFormat();
  const { name, workouts, items, dumbbellItems } = offer;
  return (
    <Group>
      <SwitchRow
        testID="routine"
        label={name}
        hint={t("lastDone", {
          day: preventLineBreaks(format.day(workouts[0].localDay)),
        })}
        value={isSelected}
        onChange={onToggle}
      />
      {isSelected &&
        groupItems(items).map((group, groupIndex) => (
          <View key={groupIndex}>
            <Divider />
            {group.length > 1 && <SupersetLabel />}
            {group.map((item) => (
              <ItemRow
                key={item.exerciseId}
                item={getChosenItem(offer, item, keptIds)}
                originalId={item.exerciseId}
                onToggleVersion={
                  dumbbellItems.has(item.exerciseId)
                    ? onToggleVersion
                    : undefined
                }
              />
            ))}
          </View>
        ))}
    </Group>
  );
}

interface ItemRowProps {
  item: TemplateItem;
  originalId: string;
  onToggleVersion?: (exerciseId: string) => void;
}

function ItemRow({
  item,
  originalId,
  onToggleVersion,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation("routines");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const exercise = getExercise(item.exerciseId);
  const { name } = getExercise(originalId);
  const isConverted = item.exerciseId !== originalId;
  // The weights are only proportions. The trainer sets the load.
  const sets = item.sets.map((set) => ({ ...set, weightKg: null }));
  return (
    <View testID="routine-item" style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <View style={styles.text}>
        <Text variant="labelSmall">{exercise.name}</Text>
        <Text variant="caption">
          {formatPlannedSets(sets, exercise, format).join("\n")}
        </Text>
        {isConverted && (
          <Text variant="caption" tone="muted">
            {t("dumbbells.insteadOf", { name })}
          </Text>
        )}
      </View>
      {onToggleVersion && (
        <IconButton
          icon={ArrowLeftRight}
          variant="soft"
          label={t(isConverted ? "dumbbells.keep" : "dumbbells.convert", {
            name,
          })}
          onPress={() => onToggleVersion(originalId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  text: { flex: 1, gap: space.xxs },
});
