import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Group } from "../../../components";
import { useScrollable } from "../../../hooks/useScrollable";
import { useStrengthTrendQuery } from "../../../store/history/progressReads";
import { useExerciseActivityQuery } from "../../../store/history/reads";
import { space, useTheme } from "../../../theme";
import type { DateRange } from "../../../training/history/trends";
import { BodyWeightRow } from "../bodyWeight/BodyWeightRow";
import { RecapLinks } from "../recap/RecapLinks";
import { BehindRegions } from "./BehindRegions";
import { LiftList } from "./LiftList";
import { MuscleBalance } from "./MuscleBalance";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { StrengthChart } from "./StrengthChart";
import { StrengthOverview } from "./StrengthOverview";
import { useChartRange } from "./useChartRange";
import { VolumeChart } from "./VolumeChart";

interface ProgressProps {
  /** Scrolls away above the charts. */
  header: ReactElement;
  /** From the journal's first workout to its latest. */
  trained: DateRange;
}

export function Progress({ header, trained }: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const scrollProps = useScrollable<ScrollView>();
  const chartRange = useChartRange(trained);
  const { dateRange } = chartRange;
  const strengthQuery = useStrengthTrendQuery(dateRange);
  const activityQuery = useExerciseActivityQuery(dateRange);
  const strength = strengthQuery.data;
  const activity = activityQuery.data;

  return (
    <ScrollView
      {...scrollProps}
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {header}
      <View style={[styles.range, { backgroundColor: colors.page }]}>
        <RangeControl {...chartRange} />
      </View>
      <View style={styles.charts}>
        <ReadFailure
          of={strengthQuery.isError ? strengthQuery : activityQuery}
        />
        {strength && <StrengthOverview trend={strength} />}
        {strength && activity && (
          <>
            <LiftList lifts={strength.lifts} activity={activity} />
            <RecapLinks latestDay={trained.to} />
            <VolumeChart dateRange={dateRange} trained={trained} />
            <StrengthChart activity={activity} dateRange={dateRange} />
            <MuscleBalance
              activity={activity}
              dateRange={dateRange}
              trained={trained}
            />
            <BehindRegions />
            <Group>
              <BodyWeightRow />
            </Group>
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  range: { paddingTop: space.xs },
  charts: { gap: space.xl, paddingTop: space.md },
});
