import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectDial } from "../../../store/profile/selectors";
import { selectTargetWeightKg } from "../../../store/sensor/playerStatus";
import {
  selectDialInstruction,
  selectDialPositionKg,
} from "../../../store/workout/dialInstruction";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  space,
  useTheme,
} from "../../../theme";
import { preventLineBreaks } from "../../../utils/text";
import { DialDrawing } from "./DialDrawing";
import { SensorDialBadge } from "./SensorDialBadge";

/** The dial turning to the next set's weight, beside that set's `clip`. */
export function DialTurn({ clip }: { clip: ReactNode }): ReactElement {
  const { t } = useTranslation("player");
  const format = useFormat();
  const dial = useAppSelector(selectDial);
  const fromKg = useAppSelector(selectDialPositionKg);
  const toKg = useAppSelector(selectTargetWeightKg);
  return (
    <View testID="dial-advice" style={styles.turn}>
      <DialDrawing steps={dial} fromKg={fromKg ?? 0} toKg={toKg} />
      <View style={styles.fill}>
        {clip}
        <Text
          variant="labelSmall"
          align="center"
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {t("turnDial", { weight: preventLineBreaks(format.weight(toKg)) })}
        </Text>
        <View style={styles.reading}>
          <SensorDialBadge />
        </View>
      </View>
    </View>
  );
}

/** Says that the set after the rest needs no turn of the dial. */
export function DialInstruction(): ReactNode {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const format = useFormat();
  const instruction = useAppSelector(selectDialInstruction);
  const weightKg = useAppSelector(selectTargetWeightKg);
  if (!instruction || instruction === "turnDial") return null;
  return (
    <View
      testID="dial-advice"
      style={[styles.row, { backgroundColor: colors.soft }]}
    >
      <Icon icon={Check} tone="muted" size={17} bold />
      <Text
        variant="row"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        tone="muted"
        style={styles.fill}
      >
        {t(instruction, { weight: preventLineBreaks(format.weight(weightKg)) })}
      </Text>
      {instruction === "keepDial" && <SensorDialBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { flexDirection: "row", gap: space.sm, marginTop: space.xs },
  reading: { position: "absolute", top: space.xs, left: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  fill: { flex: 1 },
});
