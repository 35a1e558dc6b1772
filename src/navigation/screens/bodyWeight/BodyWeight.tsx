import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  EmptyState,
  List,
  Screen,
  ScreenTitle,
  SectionHeading,
  Text,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import {
  useBodyWeightDateRangeQuery,
  useBodyWeightsQuery,
} from "../../../store/history/progressReads";
import { radius, space } from "../../../theme";
import type { BodyWeightEntry } from "../../../training/profile/bodyWeight";
import { RangeControl } from "../progress/RangeControl";
import { ReadFailure } from "../progress/ReadFailure";
import { useChartRange } from "../progress/useChartRange";
import { BodyWeightChart } from "./BodyWeightChart";
import { BodyWeightSheet } from "./BodyWeightSheet";

/** The body weight log: its chart, and the entries of the chosen period. */
export function BodyWeight(): ReactElement {
  const { t } = useTranslation(["bodyWeight", "settings"]);
  const format = useFormat();
  const [sheet, setSheet] = useState<{ entry?: BodyWeightEntry } | null>(null);
  const loggedQuery = useBodyWeightDateRangeQuery();
  const chartRange = useChartRange(loggedQuery.data);
  const entriesQuery = useBodyWeightsQuery(chartRange.dateRange, {
    skip: loggedQuery.isLoading,
  });
  const entries = entriesQuery.data;
  const title = t("settings:bodyWeight.label");

  const header = (
    <View style={styles.header}>
      <ScreenTitle title={title} />
      <ReadFailure of={loggedQuery.isError ? loggedQuery : entriesQuery} />
      {loggedQuery.data === null && (
        <EmptyState
          icon={ChartLine}
          title={t("empty")}
          message={t("purpose")}
        />
      )}
      {loggedQuery.data && entries && (
        <>
          <RangeControl {...chartRange} />
          <BodyWeightChart entries={entries} {...chartRange.dateRange} />
          <Text variant="caption" tone="muted">
            {t("purpose")}
          </Text>
          <SectionHeading
            title={t("entries")}
            count={entries.length}
            style={styles.heading}
          />
        </>
      )}
    </View>
  );

  return (
    <Screen
      testID="body-weight"
      barTitle={title}
      scroll={false}
      padded={false}
      footer={<Button label={t("add")} onPress={() => setSheet({})} />}
    >
      <List
        data={[...(entries ?? [])].reverse()}
        keyExtractor={({ day }) => day}
        renderItem={({ item: entry }) => (
          <Card
            testID="body-weight-entry"
            onPress={() => setSheet({ entry })}
            style={styles.entry}
          >
            <Text tone="muted" style={styles.day}>
              {format.day(entry.day, "full")}
            </Text>
            <Text variant="label">{format.weight(entry.weightKg)}</Text>
          </Card>
        )}
        windowSize={3}
        // The rows are light, so the first render fills the window.
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
      />
      {sheet && <BodyWeightSheet {...sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: space.xl },
  header: { gap: space.sm },
  heading: { marginTop: space.md },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
    borderRadius: radius.tray,
  },
  day: { flex: 1 },
});
