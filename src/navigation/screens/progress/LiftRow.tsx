import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text, Touchable } from "../../../components";
import { Sparkline } from "../../../components/charts/Sparkline";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  space,
  useTheme,
} from "../../../theme";
import type { LiftTrend } from "../../../training/history/liftTrend";
import { formatLiftChange } from "./wording";

/** One lift's trend, for a `Group`. It opens the lift's history. */
export function LiftRow({ lift }: { lift: LiftTrend }): ReactElement {
  const { t } = useTranslation("strength");
  const { colors } = useTheme();
  const format = useFormat();
  const navigation = useNavigation();
  const { exerciseId, status } = lift;
  const { name, loadType } = useAppSelector(selectExerciseGetter)(exerciseId);
  const lineColors = {
    rising: colors.live,
    steady: colors.ink,
    stalled: colors.faint,
  };
  return (
    <View>
      <Divider inset={space.lg} />
      <Touchable
        testID="lift-trend"
        onPress={() => navigation.navigate("ExerciseHistory", { exerciseId })}
        style={styles.row}
      >
        <View style={styles.line}>
          <Text
            variant="labelSmall"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.fill}
          >
            {name}
          </Text>
          <Sparkline points={lift.points} color={lineColors[status]} />
          <Text
            variant="label"
            align="right"
            maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            style={styles.change}
          >
            {format.percentChange(lift.change)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.fill}>
            {formatLiftChange(lift, loadType, format)}
          </Text>
          <Text
            variant="captionStrong"
            tone={status === "rising" ? "live" : "muted"}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t(`status.${status}`)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  change: { minWidth: 50 },
});
