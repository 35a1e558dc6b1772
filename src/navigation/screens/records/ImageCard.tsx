import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import type { LoadType } from "../../../catalog/types";
import { Text } from "../../../components";
import type { DatedRecord } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import type { Format } from "../../../i18n/format";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space, useTheme } from "../../../theme";
import { isKeptPerWeight } from "../../../training/history/records";
import { truncateText } from "../../../utils/text";
import { RecordStar } from "./RecordStar";
import { formatRecordValue } from "./recordWords";

const WIDTH = 216;
/** What fits on four lines. */
const MAX_NAME_LENGTH = 56;
const DIAL_SIZE = 120;
const NOTCHES = Array.from({ length: 36 }, (_, notch) => notch * 10);

/** A selector dial, turned all the way round to a star. */
function Dial(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-60 -60 120 120">
        {NOTCHES.map((angle) => (
          <Line
            key={angle}
            y1={-58}
            y2={angle % 30 === 0 ? -46 : -52}
            transform={`rotate(${angle})`}
            stroke={angle === 0 ? colors.record : colors.ink}
            strokeOpacity={angle === 0 ? 1 : 0.12 + angle / 480}
            strokeWidth={angle === 0 ? 3.5 : 2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <RecordStar size={44} />
      </View>
    </View>
  );
}

function formatCardLines(
  record: DatedRecord,
  loadType: LoadType,
  format: Format,
): [value: string, detail?: string] {
  const value = formatRecordValue(record, loadType, format);
  // On its own, a large volume would read as the weight lifted.
  if (record.kind === "max_volume")
    return [format.set(record, loadType), `= ${value}`];
  return isKeptPerWeight(record.kind)
    ? [value, format.load(record.weightKg, loadType)]
    : [value];
}

interface ImageCardProps {
  record: DatedRecord;
  ref: Ref<View>;
}

/** It is a picture, so its text ignores the system's text size. */
export function ImageCard({ record, ref }: ImageCardProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { name, loadType } = useAppSelector(selectExerciseGetter)(
    record.exerciseId,
  );
  const [value, detail] = formatCardLines(record, loadType, format);
  const fontSize = Math.min(48, (1.55 * WIDTH) / value.length);
  const fixed = { align: "center", maxFontSizeMultiplier: 1 } as const;

  return (
    <View
      ref={ref}
      collapsable={false}
      testID="image-card"
      style={[styles.card, styles.centred, { backgroundColor: colors.page }]}
    >
      <Dial />
      <Text {...fixed} variant="headlineSmall" style={styles.name}>
        {truncateText(name, MAX_NAME_LENGTH)}
      </Text>
      <View>
        <Text
          {...fixed}
          variant="title"
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {value}
        </Text>
        {detail && (
          <Text {...fixed} variant="labelSmall" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text {...fixed} variant="overline" tone="record">
        {format.day(record.localDay)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: WIDTH,
    height: (WIDTH * 16) / 9,
    gap: space.lg,
    padding: space.sm,
  },
  centred: { alignItems: "center", justifyContent: "center" },
  name: {
    alignSelf: "stretch",
    fontSize: 19,
    lineHeight: 24,
    marginTop: space.xs,
  },
});
