import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, Text } from "../../../components";
import { space } from "../../../theme";
import { getDueDay } from "../../../training/programs/enrollment";
import type { Enrollment, Rotation } from "../../../training/programs/types";
import type { Workout } from "../../../training/types";
import { DaySection } from "./DaySection";
import { EnrollmentBadge } from "./EnrollmentBadge";
import { LiftedVolume } from "./LiftedVolume";

interface RotationOverviewProps {
  rotation: Rotation;
  enrollment: Enrollment | null;
  workouts: readonly Workout[];
}

/** Shows one cycle from the due day on, and the cycle before it. */
export function RotationOverview({
  rotation,
  enrollment,
  workouts,
}: RotationOverviewProps): ReactElement {
  const { t } = useTranslation("programList");
  const { id, name, daysPerWeek, templateIds } = rotation;
  const nextDays = templateIds.map((_, index) => getDueDay(enrollment) + index);
  const recentDays = nextDays
    .map((day) => day - templateIds.length)
    .filter((day) => day >= 1);
  return (
    <>
      <View style={styles.header}>
        <Text variant="overline" tone="muted">
          {t("rotation")}
        </Text>
        <Text role="heading" variant="headlineSmall">
          {name}
        </Text>
        <Text variant="row">{t("daysPerWeek", { count: daysPerWeek })}</Text>
        <LiftedVolume workouts={workouts} />
        {enrollment?.status === "paused" && (
          <EnrollmentBadge enrollment={enrollment} />
        )}
      </View>
      {nextDays.length > 0 ? (
        <DaySection
          title={t("upNext")}
          programId={id}
          days={nextDays}
          workouts={workouts}
        />
      ) : (
        <EmptyState title={t("emptyTitle")} message={t("emptyMessage")} />
      )}
      {recentDays.length > 0 && (
        <DaySection
          title={t("recent")}
          programId={id}
          days={recentDays}
          workouts={workouts}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: space.xs } });
