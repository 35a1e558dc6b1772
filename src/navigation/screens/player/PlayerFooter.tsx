import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import { loadWorkoutReport } from "../../../store/progress/reads";
import { discardWorkout } from "../../../store/workout/lifeThunks";
import { skipRest, skipSet } from "../../../store/workout/planThunks";
import { completeSet } from "../../../store/workout/setThunks";
import { space } from "../../../theme";
import { useOpenSummary } from "./useOpenSummary";

interface PlayerFooterProps {
  workoutId: string;
  /** Undefined once no set is left. */
  slot: string | undefined;
  isResting: boolean;
  hasSets: boolean;
}

// Complete Set stands a row higher than any button that follows it, here or in
// the Summary, so that the second half of a double tap lands on none of them.
export function PlayerFooter({
  workoutId,
  slot,
  isResting,
  hasSets,
}: PlayerFooterProps): ReactElement {
  const { t } = useTranslation(["player", "common"]);
  const dispatch = useAppDispatch();
  const openSummary = useOpenSummary();
  const confirm = useConfirm();
  const write = useWrite();

  async function endWorkout(): Promise<void> {
    // The Summary's data loads while the user reads the question.
    void dispatch(loadWorkoutReport(workoutId));
    const agreed = await confirm({
      title: t("endTitle"),
      message: t(hasSets ? "endMessage" : "endEmptyMessage"),
      confirmLabel: t("endConfirm"),
      cancelLabel: t("keepGoing"),
      destructive: !hasSets,
    });
    if (!agreed) return;
    if (!hasSets) await write(discardWorkout());
    else if (!isResting || (await write(skipRest())))
      await openSummary(workoutId);
  }

  const endButton = (
    <Button
      variant="dangerPlain"
      size="small"
      label={t("end")}
      style={styles.third}
      onPress={() => void endWorkout()}
    />
  );

  if (slot === undefined) {
    return hasSets ? (
      <Button label={t("finish")} onPress={() => void openSummary(workoutId)} />
    ) : (
      endButton
    );
  }
  // End keeps its position in the tree, so that it is not remounted at each set.
  return (
    <>
      {!isResting && (
        <Button
          label={t("completeSet")}
          icon={Check}
          onPress={() => void write(completeSet(slot))}
        />
      )}
      <View style={[styles.row, !isResting && styles.tight]}>
        {!isResting && (
          <Button
            variant="plain"
            size="small"
            label={t("common:skip")}
            style={styles.third}
            onPress={() => void write(skipSet(slot))}
          />
        )}
        {endButton}
        {isResting && (
          <Button
            testID="skip-rest"
            size="medium"
            label={t("skipRest")}
            style={styles.twoThirds}
            onPress={() => void write(skipRest())}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.sm },
  tight: { marginVertical: -space.xs },
  third: { minWidth: "33%", paddingHorizontal: space.sm },
  twoThirds: { flex: 1, paddingHorizontal: space.xs },
});
