import { StackActions, useNavigation } from "@react-navigation/native";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  IconButton,
  MountGuard,
  useUndoToast,
} from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { confirmSets } from "../../../store/followAlong/confirmation";
import {
  selectFollowAlongStatus,
  selectIsHandsFree,
} from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import { restoreSet, skipSet } from "../../../store/workout/planThunks";
import { skipRest } from "../../../store/workout/restThunks";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectFollowingSet,
} from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { EndButton } from "./EndButton";
import { PauseButton } from "./followAlong/PauseButton";
import { PausedActions } from "./followAlong/PausedActions";
import { SetActions } from "./SetActions";
import { useOpenSummary } from "./useOpenSummary";

/** End keeps its position, because a rest can run out while a finger is on its way to it. */
export function PlayerFooter({
  onOptions,
}: {
  onOptions: () => void;
}): ReactNode {
  const { t } = useTranslation(["player", "activeSet", "coach", "common"]);
  const navigation = useNavigation();
  const write = useWrite();
  const showUndoToast = useUndoToast();
  const openSummary = useOpenSummary();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const set = useAppSelector(selectCurrentSet);
  const followingSet = useAppSelector(selectFollowingSet);
  const status = useAppSelector(selectFollowAlongStatus);
  const isHandsFree = useAppSelector(selectIsHandsFree);
  const [skippedRestSetId, setSkippedRestSetId] = useState<string>();
  if (!activeWorkout) return null;
  if (isHandsFree) return <PauseButton />;

  async function undoSkip(plannedSetId: number): Promise<void> {
    // Skipping the last set opens the Summary.
    if (await write(restoreSet(plannedSetId)))
      navigation.dispatch(StackActions.popTo("Player"));
  }

  async function skipWithUndo(plannedSetId: number): Promise<void> {
    if (!(await write(skipSet(plannedSetId)))) return;
    // The toast covers the heading, so it names the next exercise.
    const name = followingSet?.exercise.name;
    const message = [
      t("activeSet:setSkipped"),
      ...(name ? [t("activeSet:next", { name })] : []),
    ].join(". ");
    showUndoToast(message, () => void undoSkip(plannedSetId));
  }

  if (!set && status === "waiting") {
    return (
      <MountGuard>
        <Button
          testID="confirm-sets"
          label={t("coach:confirmSets")}
          onPress={() => void write(confirmSets())}
        />
      </MountGuard>
    );
  }
  if (!set) {
    return activeWorkout.sets.length > 0 ? (
      <Button
        label={t("finish")}
        onPress={() => void openSummary(activeWorkout.workout.id)}
      />
    ) : (
      <EndButton />
    );
  }
  const latestSetId = activeWorkout.sets.at(-1)?.id;
  const isWaiting = status === "waiting";
  const isBetweenSets = isWaiting || activeWorkout.plan.rest !== null;
  // A rest that runs out puts the set's action where the rest's controls were.
  const needsGuard = !set.startsWithoutRest && latestSetId !== skippedRestSetId;
  const actions =
    status === "paused" ? (
      <PausedActions plannedSetId={set.id} />
    ) : (
      <SetActions plannedSetId={set.id} />
    );
  return (
    <>
      {!isBetweenSets &&
        (needsGuard ? <MountGuard>{actions}</MountGuard> : actions)}
      <View style={styles.row}>
        <EndButton style={[styles.third, styles.smallButton]} />
        {status === "paused" && (
          <IconButton
            variant="plain"
            icon={SlidersHorizontal}
            label={t("coach:options")}
            onPress={onOptions}
          />
        )}
        {isWaiting && (
          <MountGuard style={styles.fill}>
            <Button
              testID="confirm-sets"
              size="small"
              label={t("coach:continue")}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              onPress={() => void write(confirmSets())}
            />
          </MountGuard>
        )}
        {isBetweenSets && !isWaiting && (
          <Button
            testID="skip-rest"
            size="small"
            label={t("skipRest")}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={[styles.fill, styles.skipRest]}
            onPress={() => {
              setSkippedRestSetId(latestSetId);
              void write(skipRest());
            }}
          />
        )}
        {!isBetweenSets && (
          <MountGuard style={styles.third}>
            <Button
              variant="plain"
              size="small"
              label={t("common:skip")}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.smallButton}
              onPress={() => void skipWithUndo(set.id)}
            />
          </MountGuard>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
    marginVertical: -space.xs,
  },
  third: { minWidth: "33%" },
  smallButton: { paddingHorizontal: space.sm },
  fill: { flex: 1 },
  skipRest: { paddingHorizontal: space.xs },
});
