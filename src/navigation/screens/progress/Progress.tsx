import { useState, type ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Group } from "../../../components";
import { useScrollable } from "../../../hooks/useScrollable";
import { useStrengthTrendQuery } from "../../../store/history/progressReads";
import { useExerciseActivityQuery } from "../../../store/history/reads";
import { space, useTheme } from "../../../theme";
import type { DateRange } from "../../../training/history/trends";
import { BodyWeightRow } from "../bodyWeight/BodyWeightRow";
import { RecapLinks } from "../recap/RecapLinks";
import { BehindRegions } from "./BehindRegions";
import { COLLAPSED_ROW_COUNT, LiftList } from "./LiftList";
import { MuscleBalance } from "./MuscleBalance";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { StrengthChart } from "./StrengthChart";
import { StrengthOverview } from "./StrengthOverview";
import { useChartRange } from "./useChartRange";
import { VolumeChart } from "./VolumeChart";

const MAX_PHONE_HEIGHT = 1000;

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
  const windowHeight = useWindowDimensions().height;
  const [hasScrolled, setHasScrolled] = useState(false);
  // The sections after the recaps are over half of the rendering work. A full
  // list of lifts puts them below a phone's screen, so they wait for a scroll.
  const showsLowerSections =
    hasScrolled ||
    windowHeight > MAX_PHONE_HEIGHT ||
    (strength?.lifts.length ?? 0) < COLLAPSED_ROW_COUNT;

  return (
    <ScrollView
      {...scrollProps}
      onScroll={(event) => {
        scrollProps.onScroll?.(event);
        setHasScrolled(true);
      }}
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
            {showsLowerSections ? (
              <>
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
            ) : (
              <View style={{ height: windowHeight }} />
            )}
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
