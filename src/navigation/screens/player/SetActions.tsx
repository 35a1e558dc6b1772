import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import type { AppThunk } from "../../../store/types";
import { controlTimer } from "../../../store/workout/draftThunks";
import {
  selectRunningTimer,
  selectSetTimer,
  type TargetedTimer,
} from "../../../store/workout/selectors";
import { completeSet } from "../../../store/workout/setThunks";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { useElapsedSec } from "./clocks";

type Action = ButtonProps & { thunk: AppThunk };

function ActionButton({ thunk, ...button }: Action): ReactElement {
  const write = useWrite();
  return (
    <Button
      onPress={() => {
        Keyboard.dismiss();
        void write(thunk);
      }}
      {...button}
    />
  );
}

export function ActionPair({
  secondary,
  primary,
}: Record<"secondary" | "primary", Action>): ReactElement {
  const halfProps = {
    style: styles.half,
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
  };
  return (
    <View style={styles.row}>
      <ActionButton variant="outlined" {...halfProps} {...secondary} />
      <ActionButton {...halfProps} {...primary} />
    </View>
  );
}

interface SetActionsProps {
  plannedSetId: number;
}

function RunningTimerAction({
  plannedSetId,
  timer,
}: SetActionsProps & { timer: TargetedTimer }): ReactElement {
  const { t } = useTranslation(["player", "activeSet"]);
  const isCountingIn = useElapsedSec(timer) < 1;
  return timer.side === "first" ? (
    <ActionButton
      label={t("activeSet:timer.switchSides")}
      icon={Repeat}
      disabled={isCountingIn}
      thunk={controlTimer("sideSwitched")}
    />
  ) : (
    <ActionButton
      label={t("completeSet")}
      icon={Check}
      disabled={isCountingIn}
      thunk={completeSet(plannedSetId)}
    />
  );
}

/** The current set's main action. A timed set can also be logged without its timer. */
export function SetActions({ plannedSetId }: SetActionsProps): ReactElement {
  const { t } = useTranslation(["player", "activeSet"]);
  const timer = useAppSelector(selectSetTimer);
  const runningTimer = useAppSelector(selectRunningTimer);
  if (runningTimer)
    return (
      <RunningTimerAction plannedSetId={plannedSetId} timer={runningTimer} />
    );

  const complete = {
    label: t("completeSet"),
    thunk: completeSet(plannedSetId),
  };
  if (!timer) return <ActionButton icon={Check} {...complete} />;

  const isIdle = timer.status === "idle";
  const start = {
    label: t(isIdle ? "activeSet:timer.start" : "activeSet:timer.restart"),
    icon: isIdle ? Play : undefined,
    thunk: controlTimer("timerStarted"),
  };
  if ("isSecondSideDue" in timer) {
    const switchSides = {
      label: t("activeSet:timer.switchSides"),
      thunk: controlTimer("sideSwitched"),
    };
    // Both sides may have been held while the app was off the screen.
    return timer.status === "interrupted" ? (
      <ActionPair secondary={switchSides} primary={complete} />
    ) : (
      <ActionPair secondary={start} primary={switchSides} />
    );
  }
  const [secondary, primary] = isIdle ? [complete, start] : [start, complete];
  return <ActionPair secondary={secondary} primary={primary} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.xs },
});
