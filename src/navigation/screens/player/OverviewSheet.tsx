import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Group, Sheet } from "../../../components";
import { SupersetLabel } from "../../../components/workout/SupersetLabel";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import {
  selectActiveWorkout,
  selectCurrentSet,
} from "../../../store/workout/selectors";
import { radius, useTheme } from "../../../theme";
import { groupItems } from "../../../training/workout/setOrder";
import { AddExercise } from "./AddExercise";
import { FollowAlongRows } from "./followAlong/FollowAlongRows";
import { OverviewItem } from "./OverviewItem";

export function OverviewSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const getWorkoutName = useWorkoutName();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const currentId = useAppSelector((state) => selectCurrentSet(state)?.itemId);
  const [expandedId, setExpandedId] = useState(currentId);
  if (!activeWorkout) return null;
  return (
    <Sheet
      testID="overview"
      title={t("overview")}
      subtitle={getWorkoutName(activeWorkout.workout)}
      onClose={onClose}
      footer={<AddExercise />}
    >
      <Group>
        <FollowAlongRows />
      </Group>
      {groupItems(activeWorkout.plan.items).map((group) => (
        <Card
          key={group[0].id}
          padded={false}
          style={[
            styles.card,
            group.some(({ id }) => id === currentId) && {
              borderColor: colors.ink,
            },
          ]}
        >
          {group.length > 1 && <SupersetLabel />}
          {group.map((item) => (
            <OverviewItem
              key={item.id}
              activeWorkout={activeWorkout}
              item={item}
              isCurrent={item.id === currentId}
              isExpanded={item.id === expandedId}
              onToggle={() =>
                setExpandedId(item.id === expandedId ? undefined : item.id)
              }
              onJump={onClose}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.tray } });
