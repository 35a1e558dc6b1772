import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Text as SvgText } from "react-native-svg";
import { Badge, Card, Text } from "../../../components";
import { getDialPoint, getTickProps } from "../../../components/dialGeometry";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectDial } from "../../../store/profile/selectors";
import { fonts, MINIMAL_FONT_SCALE, space, useTheme } from "../../../theme";
import { getRecordDialState } from "../../../training/history/recordTargets";
import { getMeasure } from "../../../training/measures";
import type { PersonalRecord } from "../../../training/types";
import { RecordStar } from "./RecordStar";

const SIZE = 284;
/** The dial's open bottom needs no room. */
const HEIGHT = 244;
const TICK = { innerRadius: 95, outerRadius: 109, width: 6 };
const KNOB_RADIUS = 87;
const WEIGHT_RADIUS = 127;
const AMOUNT_RADIUS = 72;
const MAX_LABEL_COUNT = 17;
/** From a label's center to its baseline. */
const BASELINE_OFFSET = 4;

interface RecordDialProps {
  /** Of one dumbbell exercise. */
  records: readonly PersonalRecord[];
}

/** The dial's steps: the weight outside each tick, and inside it the best result there. */
export function RecordDial({ records }: RecordDialProps): ReactNode {
  const { t } = useTranslation("records");
  const { colors } = useTheme();
  const format = useFormat();
  const dial = getRecordDialState(records, useAppSelector(selectDial));
  if (!dial) return null;
  const { steps, heaviest, nextKg } = dial;
  const labelInterval = Math.ceil(steps.length / MAX_LABEL_COUNT);
  const heaviestIndex = steps.findLastIndex(({ record }) => record);

  const marks = steps.map(({ weightKg, record }, index) => {
    const reachedColor = record === heaviest ? colors.record : colors.ink;
    const idleColor =
      weightKg < heaviest.weightKg ? colors.faint : colors.track;
    const openColor = weightKg === nextKg ? colors.live : idleColor;
    const hasLabel = (index - heaviestIndex) % labelInterval === 0;
    return (
      <G key={weightKg}>
        <Line
          {...getTickProps(index, steps.length, TICK)}
          stroke={record ? reachedColor : openColor}
        />
        {hasLabel && (
          <SvgText
            {...getDialPoint(index, steps.length, WEIGHT_RADIUS)}
            dy={BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={record ? fonts.bold : fonts.medium}
            fontSize={11}
            fill={record ? colors.ink : colors.muted}
          >
            {format.weightValue(weightKg)}
          </SvgText>
        )}
        {hasLabel && record && (
          <SvgText
            {...getDialPoint(index, steps.length, AMOUNT_RADIUS)}
            dy={BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={fonts.medium}
            fontSize={10}
            fill={colors.muted}
          >
            {`${record.seconds === null ? "×" : ""}${format.amount(getMeasure(record))}`}
          </SvgText>
        )}
      </G>
    );
  });

  return (
    <Card testID="record-dial" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t("dialLabel", {
          reached: steps.filter(({ record }) => record).length,
          total: steps.length,
          set: format.set(heaviest, "dumbbell"),
        })}
      >
        <View aria-hidden>
          <Svg
            width={SIZE}
            height={HEIGHT}
            viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${HEIGHT}`}
          >
            <Circle r={KNOB_RADIUS} fill={colors.soft} />
            {marks}
          </Svg>
          <View style={styles.center}>
            <RecordStar size={18} />
            <Text
              variant={heaviest.weightKey > 0 ? "cardTitle" : "labelSmall"}
              maxFontSizeMultiplier={1}
            >
              {format.weight(heaviest.weightKg)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            >
              {format.measure(getMeasure(heaviest))}
            </Text>
          </View>
        </View>
      </View>
      {nextKg === undefined ? (
        <Badge tone="record" label={t("topOfDial")} />
      ) : (
        <Badge
          dot
          tone="live"
          label={t("nextStep", { weight: format.weight(nextKg) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingHorizontal: 0 },
  center: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
  },
});
