import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { CatalogProgram } from "../../../catalog/programs";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { getDueDay, isInProgress } from "../../../training/programs/enrollment";
import type { Enrollment } from "../../../training/programs/types";
import type { Workout } from "../../../training/types";
import { EnrollmentBadge } from "./EnrollmentBadge";
import { LiftedVolume } from "./LiftedVolume";
import { ProgramDial } from "./ProgramDial";

interface ProgramProgressProps {
  program: CatalogProgram;
  enrollment: Enrollment;
  workouts: readonly Workout[];
}

export function ProgramProgress({
  program,
  enrollment,
  workouts,
}: ProgramProgressProps): ReactElement {
  const { t } = useTranslation("programs");
  const { language } = useFormat();
  const done = enrollment.doneDays.length;
  const total = program.days.length;
  const week = program.days[getDueDay(enrollment) - 1]?.week;
  const isCompleted = !isInProgress(enrollment);
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <Text variant="overline" tone="muted">
          {program.name[language]}
        </Text>
        <Text role="heading" variant="headlineSmall">
          {isCompleted ? t("completed") : t("week", { week })}
        </Text>
        <Text variant="row">{t("daysDone", { done, total })}</Text>
        <LiftedVolume workouts={workouts} isCompleted={isCompleted} />
        {enrollment.status === "paused" && (
          <EnrollmentBadge enrollment={enrollment} />
        )}
      </View>
      <ProgramDial size={108} dayCount={total} enrollment={enrollment}>
        <Text variant="figure" maxFontSizeMultiplier={1}>
          {done}
        </Text>
      </ProgramDial>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xs },
});
