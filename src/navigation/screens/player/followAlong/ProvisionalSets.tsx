import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Group, Row, Text } from "../../../../components";
import { useFormat } from "../../../../hooks/useFormat";
import { selectProvisionalSets } from "../../../../store/followAlong/selectors";
import { useAppSelector } from "../../../../store/hooks";
import { selectExerciseGetter } from "../../../../store/profile/selectors";
import { MINIMAL_FONT_SCALE } from "../../../../theme";
import type { ActiveWorkout, LoggedSet } from "../../../../training/types";
import {
  getLatestPlannedSet,
  getLoggedSets,
} from "../../../../training/workout/plan";
import { ActiveSetEditor } from "../ActiveSetEditor";
import { DoneSets } from "../DoneSets";

interface EarlierProvisionalSetsProps {
  activeWorkout: ActiveWorkout;
  onEdit: (set: LoggedSet) => void;
}

/** A row for each exercise with provisional sets, except the latest, whose row the Player always shows. */
export function EarlierProvisionalSets({
  activeWorkout,
  onEdit,
}: EarlierProvisionalSetsProps): ReactNode {
  const getExercise = useAppSelector(selectExerciseGetter);
  const sets = useAppSelector(selectProvisionalSets);
  const { plan } = activeWorkout;
  const latestItemId = getLatestPlannedSet(activeWorkout)?.itemId;
  return plan.items
    .filter(
      ({ id }) =>
        id !== latestItemId && getLoggedSets({ plan, sets }, id).length > 0,
    )
    .map((item) => (
      <DoneSets
        key={item.id}
        activeWorkout={activeWorkout}
        item={item}
        leading={
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            style={styles.name}
          >
            {getExercise(item.exerciseId).name}
          </Text>
        }
        onEdit={onEdit}
      />
    ));
}

/** The Summary's list of the sets that Save will confirm. */
export function ProvisionalSets(): ReactNode {
  const { t } = useTranslation("coach");
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const sets = useAppSelector(selectProvisionalSets);
  const [editedSet, setEditedSet] = useState<LoggedSet | null>(null);
  if (sets.length === 0) return null;
  return (
    <Group title={t("provisionalTitle")} footnote={t("provisionalHint")}>
      {sets.map((set) => {
        const { name, loadType } = getExercise(set.exerciseId);
        return (
          <Row
            key={set.id}
            testID="provisional-set"
            label={name}
            value={format.set(set, loadType)}
            onPress={() => setEditedSet(set)}
          />
        );
      })}
      {editedSet && (
        <ActiveSetEditor set={editedSet} onClose={() => setEditedSet(null)} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ name: { width: 88 } });
