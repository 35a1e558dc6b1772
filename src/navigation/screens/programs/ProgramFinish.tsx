import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findCatalogProgram } from "../../../catalog/programs";
import {
  Card,
  Celebration,
  FooterTray,
  Group,
  Row,
  Screen,
  SectionHeading,
  Stat,
  Text,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useProgramReportQuery } from "../../../store/programs/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { selectEnrollments } from "../../../store/programs/selectors";
import { space, useTheme } from "../../../theme";
import { getNextProgramIds } from "../../../training/programs/recommendation";
import { ReadFailure } from "../progress/ReadFailure";
import { RecordStar } from "../records/RecordStar";
import { LiftComparisons } from "./LiftComparisons";
import { ProgramCard } from "./ProgramCard";
import { ProgramDial } from "./ProgramDial";
import { getWording } from "./wording";

const RECOMMENDATION_COUNT = 2;
const DIAL_SIZE = 120;
const RAY_DISTANCE = 100;

export function ProgramFinish({
  route,
}: StaticScreenProps<{
  programId: string;
  enrollmentId: string;
}>): ReactElement {
  const { t } = useTranslation(["programFinish", "programs", "common"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseGetter);
  const { programId, enrollmentId } = route.params;
  const program = findCatalogProgram(programId);
  const read = useProgramReportQuery(enrollmentId);
  const report = read.currentData;
  const enrollments = useAppSelector(selectEnrollments);
  const nextIds = getNextProgramIds(programId, enrollments);
  const overline = t("overline", getWording(programId));

  return (
    <Screen
      testID={`${programId}-finish`}
      barTitle={overline}
      footer={
        <FooterTray
          secondary={{
            label: t("nextProgram"),
            onPress: () =>
              navigation.navigate("Program", {
                programId: nextIds[0] ?? programId,
              }),
          }}
          primary={{
            label: t("common:done"),
            onPress: () => navigation.goBack(),
          }}
        />
      }
    >
      <View style={styles.hero}>
        <Celebration distance={RAY_DISTANCE}>
          <ProgramDial
            size={DIAL_SIZE}
            dayCount={program?.days.length ?? 0}
            isFull
          >
            <Trophy size={40} color={colors.record} strokeWidth={1.8} />
          </ProgramDial>
        </Celebration>
        <Text variant="overline" tone="muted" align="center">
          {overline}
        </Text>
        <Text role="heading" variant="headlineSmall" align="center">
          {t("headline")}
        </Text>
      </View>
      <ReadFailure of={read} />
      {report && (
        <>
          <Card style={styles.stats}>
            <Stat
              align="center"
              label={t("totalVolume")}
              value={format.volumeValue(report.volumeKg)}
              unit={format.units}
            />
            <Stat
              align="center"
              label={t("programs:workouts")}
              value={String(report.workoutCount)}
            />
            <Stat
              align="center"
              label={t("records")}
              value={format.number(report.recordCount)}
            />
          </Card>
          {report.lifts.length > 0 && <LiftComparisons {...report} />}
        </>
      )}
      {/* The report goes above these cards, and would move them under a finger. */}
      {!read.isLoading && (
        <View style={styles.next}>
          <SectionHeading title={t("next")} />
          {nextIds.slice(0, RECOMMENDATION_COUNT).map((id) => (
            <ProgramCard key={id} programId={id} />
          ))}
        </View>
      )}
      {report && report.bestSets.length > 0 && (
        <Group title={t("bests")}>
          {report.bestSets.map((set) => (
            <Row
              key={set.exerciseId}
              label={getExercise(set.exerciseId).name}
              value={format.set(set, getExercise(set.exerciseId).loadType)}
              trailing={<RecordStar size={16} />}
              onPress={() =>
                navigation.navigate("ExerciseDetail", {
                  exerciseId: set.exerciseId,
                })
              }
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  next: { gap: space.sm },
  hero: {
    alignItems: "center",
    gap: space.md,
    // The scroll view clips the rays that travel beyond its top edge.
    paddingTop: RAY_DISTANCE - DIAL_SIZE / 2,
  },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: space.sm,
  },
});
