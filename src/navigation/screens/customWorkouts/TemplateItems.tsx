import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import { Card, SwipeToDelete, Touchable } from "../../../components";
import { ExerciseLabel } from "../../../components/exercise/ExerciseLabel";
import { SupersetLabel } from "../../../components/workout/SupersetLabel";
import { useFormat } from "../../../hooks/useFormat";
import { formatPlannedSets } from "../../../i18n/plannedSets";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { hasWeights } from "../../../training/templates/itemEdits";
import type { TemplateItem } from "../../../training/types";
import { groupItems } from "../../../training/workout/setOrder";
import { ItemSheet } from "./ItemSheet";
import { DraggableList, DragHandle } from "./Reordering";
import type { FormItem } from "./useTemplateForm";

interface TemplateItemsProps {
  items: FormItem[];
  scroller: AnimatedRef<ScrollView>;
  onChange: (items: FormItem[]) => void;
  onRemove: (item: FormItem) => void;
}

/** A superset is one card, so dragging cannot separate it. */
export function TemplateItems({
  items,
  scroller,
  onChange,
  onRemove,
}: TemplateItemsProps): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const openItem = items.find(({ id }) => id === openId);
  const groups = groupItems(items).map((members) => ({
    id: members[0].id,
    members,
  }));
  return (
    <>
      <DraggableList
        items={groups}
        scroller={scroller}
        onReorder={(order) => onChange(order.flatMap(({ members }) => members))}
        renderItem={({ members }) => (
          <Card padded={false} style={styles.line}>
            <View style={styles.members}>
              {members.length > 1 && <SupersetLabel />}
              {members.map((item) => (
                <SwipeToDelete key={item.id} onDelete={() => onRemove(item)}>
                  <ItemRow item={item} onPress={() => setOpenId(item.id)} />
                </SwipeToDelete>
              ))}
            </View>
            <DragHandle />
          </Card>
        )}
      />
      {openItem && (
        <ItemSheet
          items={items}
          item={openItem}
          onChange={onChange}
          onRemove={() => {
            setOpenId(null);
            onRemove(openItem);
          }}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

interface ItemRowProps {
  item: TemplateItem;
  onPress: () => void;
}

function ItemRow({ item, onPress }: ItemRowProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "sets"]);
  const format = useFormat();
  const exercise = useAppSelector(selectExerciseGetter)(item.exerciseId);
  const isSuggested =
    item.weightMode === "relative" && exercise.loadType !== "bodyweight";
  const suggestionText = hasWeights(item.sets)
    ? `\n${t("adjusted")}`
    : ` · ${t("suggested")}`;
  const caption = [
    formatPlannedSets(item.sets, exercise, format).join("\n") +
      (isSuggested ? suggestionText : ""),
    ...(item.restSec === null
      ? []
      : [t("sets:rest", { length: format.clock(item.restSec) })]),
  ].join("\n");
  return (
    <Touchable
      testID="template-item"
      onPress={onPress}
      style={[styles.line, styles.item]}
    >
      <ExerciseLabel exercise={exercise} caption={caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  members: { flex: 1 },
  item: { padding: space.sm, paddingRight: 0 },
});
