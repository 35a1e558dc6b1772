import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollView } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Icon, IconButton, Row } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import { size, space } from "../../../theme";

interface Order<Item> {
  items: Item[];
  onReorder: (items: Item[]) => void;
}

interface DraggableListProps<Item> extends Order<Item> {
  /** Scrolls when an item is dragged to its edge. */
  scroller: AnimatedRef<ScrollView>;
  /** Each item holds a `DragHandle`. */
  renderItem: (item: Item) => ReactElement;
}

export function DraggableList<Item extends { id: string }>({
  items,
  scroller,
  renderItem,
  onReorder,
}: DraggableListProps<Item>): ReactElement {
  const { haptics } = useServices();
  return (
    <Sortable.Grid
      data={items}
      renderItem={({ item }) => renderItem(item)}
      rowGap={space.sm}
      scrollableRef={scroller}
      customHandle
      dragActivationDelay={0}
      // Activation takes a frame, and by default a 5-point move within it cancels the drag.
      dragActivationFailOffset={size.target}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      onDragStart={() => haptics.tick()}
      onOrderChange={() => haptics.tick()}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}

export function DragHandle(): ReactElement {
  return (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon icon={GripVertical} tone="faint" />
      </View>
    </Sortable.Handle>
  );
}

interface PositionRowProps<Item> extends Order<Item> {
  item: Item;
  /** Returns `items` with `item` moved up (-1) or down (1). */
  getMovedItems: (direction: -1 | 1) => Item[];
}

/** Reorders without dragging. It goes in a `Group`. */
export function PositionRow<Item>({
  items,
  item,
  getMovedItems,
  onReorder,
}: PositionRowProps<Item>): ReactNode {
  const { t } = useTranslation("customWorkouts");
  const index = items.indexOf(item);
  const { device } = useServices();

  function formatPosition(itemIndex: number): string {
    return t("position", { position: itemIndex + 1, total: items.length });
  }

  function moveItem(direction: -1 | 1): void {
    const movedItems = getMovedItems(direction);
    onReorder(movedItems);
    device.announce(formatPosition(movedItems.indexOf(item)));
  }

  if (items.length < 2) return null;
  return (
    <Row
      icon={ListOrdered}
      label={formatPosition(index)}
      trailing={
        <>
          <IconButton
            icon={ArrowUp}
            label={t("moveUp")}
            variant="soft"
            disabled={index === 0}
            onPress={() => moveItem(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t("moveDown")}
            variant="soft"
            disabled={index === items.length - 1}
            onPress={() => moveItem(1)}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
