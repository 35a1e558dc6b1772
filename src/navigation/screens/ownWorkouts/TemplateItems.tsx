import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import { Card, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { LIMITED_FONT_SCALE, MINIMAL_FONT_SCALE, space } from "../../../theme";
import type { TemplateItem } from "../../../training/types";
import { ItemSheet } from "./ItemSheet";
import { DraggableList, DragHandle, PositionRow } from "./Reordering";
import type { Slot } from "./useTemplateForm";

interface TemplateItemsProps {
  slots: Slot[];
  scroller: AnimatedRef<ScrollView>;
  onChange: (slots: Slot[]) => void;
}

export function TemplateItems({
  slots,
  scroller,
  onChange,
}: TemplateItemsProps): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const open = slots.find(({ id }) => id === openId);
  return (
    <>
      <DraggableList
        items={slots}
        scroller={scroller}
        onReorder={onChange}
        renderItem={({ id, item }) => (
          <ItemCard item={item} onPress={() => setOpenId(id)} />
        )}
      />
      {open && (
        <ItemSheet
          item={open.item}
          positionRow={
            <PositionRow items={slots} item={open} onReorder={onChange} />
          }
          onChange={(item) =>
            onChange(
              slots.map((slot) => (slot === open ? { ...slot, item } : slot)),
            )
          }
          onRemove={() => onChange(slots.filter((slot) => slot !== open))}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

function ItemCard({
  item,
  onPress,
}: {
  item: TemplateItem;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("ownWorkouts");
  const format = useFormat();
  const exercise = useAppSelector(selectExerciseOf)(item.exerciseId);
  const weight =
    item.weightKg === null ? t("suggested") : format.weight(item.weightKg);
  return (
    <Card padded={false} style={styles.line}>
      <Touchable
        testID="template-item"
        onPress={onPress}
        style={[styles.line, styles.body]}
      >
        <ExerciseThumbnail exercise={exercise} size={56} />
        <View style={styles.words}>
          <Text variant="label" maxFontSizeMultiplier={MINIMAL_FONT_SCALE}>
            {exercise.name}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >{`${item.targetSets} × ${item.targetReps} · ${weight}`}</Text>
        </View>
      </Touchable>
      <DragHandle />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  body: { flex: 1, gap: space.md, padding: space.sm, paddingRight: 0 },
  words: { flex: 1, gap: space.xxs },
});
