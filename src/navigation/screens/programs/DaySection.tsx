import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Divider, SectionHeading, Text } from "../../../components";
import { space } from "../../../theme";
import type { Workout } from "../../../training/types";
import { ProgramDayRow } from "./ProgramDayRow";

interface DaySectionProps {
  title: string;
  note?: string;
  programId: string;
  days: readonly number[];
  /** The workouts that completed the enrollment's days. */
  workouts: readonly Workout[];
}

export function DaySection({
  title,
  note,
  programId,
  days,
  workouts,
}: DaySectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {note && (
        <Text variant="bodySmall" tone="muted">
          {note}
        </Text>
      )}
      <Card padded={false}>
        {days.map((day, index) => (
          <Fragment key={day}>
            {index > 0 && <Divider inset={60} />}
            <ProgramDayRow
              programId={programId}
              day={day}
              workout={workouts.find(({ programDay }) => programDay === day)}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
