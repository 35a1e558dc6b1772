import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Deferred } from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { useExerciseActivityQuery } from "../../../store/progress/reads";
import { space, useTheme } from "../../../theme";
import {
  getChartSpan,
  openingRange,
  type ChartRange,
  type DaySpan,
} from "../../../training/trends";
import { MuscleBalance } from "./MuscleBalance";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { StrengthChart } from "./StrengthChart";
import { VolumeChart } from "./VolumeChart";

interface ProgressProps {
  /** Scrolls away above the charts. */
  header: ReactElement;
  /** From the journal's first workout to its latest. */
  trained: DaySpan;
}

export function Progress({ header, trained }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const [range, setRange] = useState<ChartRange>(openingRange(today, trained));
  const span = getChartSpan(range, today, trained);
  const read = useExerciseActivityQuery(span);

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      <View style={[styles.range, { backgroundColor: colors.page }]}>
        <RangeControl value={range} onChange={setRange} />
      </View>
      <View style={styles.charts}>
        <VolumeChart span={span} firstDay={trained.from} />
        <ReadFailure of={read} />
        {read.data && (
          <Deferred>
            <StrengthChart activity={read.data} span={span} />
            <MuscleBalance activity={read.data} firstDay={trained.from} />
          </Deferred>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  range: { paddingVertical: space.sm },
  charts: { gap: space.gutter, paddingTop: space.sm },
});
