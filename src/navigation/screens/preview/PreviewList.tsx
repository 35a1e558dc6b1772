import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { Card, Divider, Icon, Text } from "../../../components";
import { SupersetLabel } from "../../../components/workout/SupersetLabel";
import { useFormat } from "../../../hooks/useFormat";
import { formatIncrement } from "../../../i18n/increment";
import { formatReason } from "../../../i18n/reason";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { PreparedExercise } from "../../../store/templates/preparedWorkout";
import { space } from "../../../theme";
import type { TemplateItem } from "../../../training/types";
import { groupItems } from "../../../training/workout/setOrder";
import { findMajority } from "../../../utils/collections";
import { AvoidedNotice } from "../effort/AvoidedNotice";
import { PreviewRow } from "./PreviewRow";
import { VariationButton } from "./VariationButton";

interface PreviewListProps {
  suggestions: readonly PreparedExercise[];
  /** The draft's items. */
  items: readonly TemplateItem[];
  /** What `items` were raised from, if they were. */
  previousItems: readonly TemplateItem[] | null;
  onSwap: (index: number) => void;
  onReplace: (index: number, replacement: Exercise) => void;
}

/** The workout's exercises. A reason that most of them share appears once, above them. */
export function PreviewList({
  suggestions,
  items,
  previousItems,
  onSwap,
  onReplace,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation("workouts");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const rows = suggestions.map((suggestion) => {
    const {
      itemIndex: index,
      exerciseId,
      reasonCode,
      lastSession,
      supersetId,
    } = suggestion;
    const exercise = getExercise(exerciseId);
    const item = items[index];
    const previousItem = previousItems?.find(
      (previous) => previous.exerciseId === exerciseId,
    );
    const increment =
      item &&
      previousItem &&
      formatIncrement(item, previousItem, exercise, format);
    const reason =
      increment ?? formatReason(reasonCode, lastSession, exercise, format);
    return { index, suggestion, supersetId, exercise, reason };
  });
  const reasons = rows.map(({ reason }) => reason);
  const sharedReason = rows.length > 1 ? findMajority(reasons) : undefined;

  return (
    <Card padded={false}>
      {sharedReason !== undefined && (
        <>
          <View style={styles.sharedReason}>
            <Icon icon={Sparkles} tone="muted" size={16} />
            <Text variant="caption" tone="muted" style={styles.reasonText}>
              {reasons.every((reason) => reason === sharedReason)
                ? sharedReason
                : t("unlessNoted", { reason: sharedReason })}
            </Text>
          </View>
          <Divider />
        </>
      )}
      {groupItems(rows).map((group, groupIndex) => (
        <View key={groupIndex}>
          {groupIndex > 0 && <Divider />}
          {group.length > 1 && <SupersetLabel />}
          {group.map(({ index, suggestion, exercise, reason }) => (
            <View key={index}>
              <PreviewRow
                exercise={exercise}
                suggestion={suggestion}
                reason={reason === sharedReason ? null : reason}
                onSwap={() => onSwap(index)}
              />
              <AvoidedNotice exerciseId={exercise.id} style={styles.notice} />
              <VariationButton
                suggestion={suggestion}
                excludeIds={rows.map((row) => row.exercise.id)}
                onPick={(variation) => onReplace(index, variation)}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sharedReason: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
  },
  notice: { marginHorizontal: space.md, marginBottom: space.md },
  reasonText: { flex: 1 },
});
