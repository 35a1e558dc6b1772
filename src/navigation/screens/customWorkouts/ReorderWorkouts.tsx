import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { Card, Screen, Text } from "../../../components";
import { PlanBadge } from "../../../components/workout/PlanBadge";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import { reorderTemplates } from "../../../store/profile/thunks";
import { radius, space } from "../../../theme";
import { DraggableList, DragHandle } from "./Reordering";

/** A screen of its own, because a draggable list cannot be virtualized. */
export function ReorderWorkouts(): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const write = useWrite();
  const scroller = useAnimatedRef<ScrollView>();
  return (
    <Screen title={t("reorder")} scrollRef={scroller}>
      <DraggableList
        items={useAppSelector(selectCustomTemplates)}
        scroller={scroller}
        onReorder={(order) =>
          void write(reorderTemplates(order.map(({ id }) => id)))
        }
        renderItem={(template) => (
          <Card testID="reorder-row" padded={false} style={styles.row}>
            <Text variant="row" style={styles.name}>
              {template.name}
            </Text>
            <PlanBadge template={template} />
            <DragHandle />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.row,
  },
  name: { flex: 1 },
});
