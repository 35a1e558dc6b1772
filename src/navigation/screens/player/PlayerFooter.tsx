import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button, Hideable } from "../../../components";
import { usePreparedWrite } from "../../../hooks/usePreparedWrite";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { skipRest, skipSet } from "../../../store/workout/planThunks";
import {
  selectLiveWorkout,
  selectSetToDo,
} from "../../../store/workout/selectors";
import { completeSet, prepareSetWrite } from "../../../store/workout/setThunks";
import { space } from "../../../theme";
import { EndButton } from "./EndButton";
import { useOpenSummary } from "./useOpenSummary";

function CompleteSetButton({ slot }: { slot: string }): ReactElement {
  const { t } = useTranslation("player");
  const write = useWrite();
  usePreparedWrite(prepareSetWrite(slot));
  return (
    <Button
      label={t("completeSet")}
      icon={Check}
      onPress={() => {
        Keyboard.dismiss();
        void write(completeSet(slot));
      }}
    />
  );
}

// Complete Set stands a row higher than any button that follows it, here or in
// the Summary, so that the second half of a double tap lands on none of them.
export function PlayerFooter(): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const write = useWrite();
  const openSummary = useOpenSummary();
  const live = useAppSelector(selectLiveWorkout);
  const set = useAppSelector(selectSetToDo);
  if (!live) return null;

  if (!set) {
    return live.sets.length > 0 ? (
      <Button
        label={t("finish")}
        onPress={() => void openSummary(live.workout.id)}
      />
    ) : (
      <EndButton />
    );
  }
  const isResting = live.plan.restDeadline !== null;
  return (
    <>
      <Hideable isVisible={!isResting}>
        <CompleteSetButton slot={set.slot} />
      </Hideable>
      <View style={[styles.row, !isResting && styles.tight]}>
        <Hideable isVisible={!isResting} style={styles.third}>
          <Button
            variant="plain"
            size="small"
            label={t("common:skip")}
            style={styles.smallButton}
            onPress={() => void write(skipSet(set.slot))}
          />
        </Hideable>
        <EndButton style={[styles.third, styles.smallButton]} />
        <Hideable isVisible={isResting} style={styles.twoThirds}>
          <Button
            testID="skip-rest"
            size="medium"
            label={t("skipRest")}
            style={styles.skipRest}
            onPress={() => void write(skipRest())}
          />
        </Hideable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", gap: space.sm },
  tight: { marginVertical: -space.xs },
  third: { minWidth: "33%" },
  twoThirds: { flex: 1 },
  smallButton: { paddingHorizontal: space.sm },
  skipRest: { paddingHorizontal: space.xs },
});
