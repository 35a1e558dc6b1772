import Square from "lucide-react-native/icons/square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, ProgressBar, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppDispatch } from "../../../store/hooks";
import { controlTimer } from "../../../store/workout/draftThunks";
import type { TargetedTimer } from "../../../store/workout/selectors";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { createMeasure } from "../../../training/measures";
import { SetCountdown, useElapsedSec } from "./clocks";

/** Replaces the fields while a timed set runs. */
export function SetTimerCard({
  timer,
}: {
  timer: TargetedTimer;
}): ReactElement {
  const { t } = useTranslation("activeSet");
  const dispatch = useAppDispatch();
  const format = useFormat();
  const elapsedSec = useElapsedSec(timer);
  const { side, targetSec } = timer;
  const isCountingIn = elapsedSec < 0;
  const isPastTarget = elapsedSec >= targetSec;
  const tone = isPastTarget ? "live" : "ink";
  const time = format.amount(
    createMeasure("duration", Math.max(elapsedSec, targetSec)),
  );

  return (
    <Card testID="set-timer" padded={false} style={styles.card}>
      <SetCountdown
        timer={timer}
        variant="countdown"
        tone={isCountingIn ? "muted" : tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
      />
      <ProgressBar
        label={t("timer.progress")}
        value={isPastTarget ? 1 : elapsedSec / targetSec}
        tone={tone}
      />
      <View style={styles.row}>
        <View style={styles.status}>
          <Text
            variant="label"
            tone={tone}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {isCountingIn
              ? t("timer.getReady")
              : t(isPastTarget ? "timer.total" : "timer.target", { time })}
          </Text>
          {side !== null && (
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t(`timer.side.${side}`)}
            </Text>
          )}
        </View>
        <Button
          variant="soft"
          size="small"
          icon={Square}
          label={t("timer.stop")}
          onPress={() => void dispatch(controlTimer("timerStopped"))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: 10 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginTop: 10,
  },
  status: { flex: 1 },
});
