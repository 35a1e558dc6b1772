import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  Divider,
  Group,
  Row,
  Screen,
  SectionHeading,
  Stat,
  Text,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import {
  useChallengeRecordCountQuery,
  useChallengeReportQuery,
} from "../../../store/challenge/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { space, useTheme } from "../../../theme";
import { CHALLENGE_LENGTH } from "../../../training/challenge";
import { compareLifts, gainBetween } from "../../../training/challengeFinish";
import type { ChallengeResult, Lift } from "../../../training/types";
import { groupBy, sumBy } from "../../../utils/collections";
import { RecordStar } from "../records/RecordStar";
import { BeforeAndAfter } from "./BeforeAndAfter";
import { ChallengeDial } from "./ChallengeDial";

function Comparison({
  first,
  last,
}: {
  first: ChallengeResult;
  last: ChallengeResult;
}): ReactElement {
  const { t } = useTranslation("challenge");
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const textOf = (lift: Lift | undefined): string =>
    lift ? format.set(lift) : t("finish.notDone");
  return (
    <View style={styles.section}>
      <SectionHeading title={t("finish.comparison")} />
      <Card padded={false}>
        {compareLifts(first.lifts, last.lifts).map((lift) => (
          <Fragment key={lift.exerciseId}>
            <BeforeAndAfter
              name={exerciseOf(lift.exerciseId).name}
              before={textOf(lift.first)}
              after={textOf(lift.last)}
              gain={lift.gain}
            />
            <Divider inset={space.lg} />
          </Fragment>
        ))}
        <BeforeAndAfter
          name={t("finish.dayVolume")}
          before={format.volume(first.volumeKg)}
          after={format.volume(last.volumeKg)}
          gain={gainBetween(first.volumeKg, last.volumeKg)}
        />
      </Card>
      <Text variant="caption" tone="muted">
        {t("finish.gainNote")}
      </Text>
    </View>
  );
}

export function ChallengeFinish({
  route,
}: StaticScreenProps<{ enrollmentId: string }>): ReactElement {
  const { t } = useTranslation(["challenge", "common"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const { enrollmentId } = route.params;
  const { data: recordCount } = useChallengeRecordCountQuery(enrollmentId);
  const { results = [], records = [] } =
    useChallengeReportQuery(enrollmentId).data ?? {};
  const [first, last] = [results[0], results.at(-1)];
  // An exercise's records come heaviest first.
  const bests = [
    ...groupBy(records, (record) => record.exerciseId).values(),
  ].map(([best]) => best);

  return (
    <Screen
      testID="challenge-finish"
      footer={
        <Button label={t("common:done")} onPress={() => navigation.goBack()} />
      }
    >
      <View style={styles.hero}>
        <ChallengeDial size={120} daysDone={CHALLENGE_LENGTH}>
          <Trophy size={40} color={colors.record} strokeWidth={1.8} />
        </ChallengeDial>
        <Text variant="overline" tone="muted" align="center">
          {t("finish.overline")}
        </Text>
        <Text role="heading" variant="headlineSmall" align="center">
          {t("finish.headline")}
        </Text>
      </View>
      {first && last && (
        <>
          <Card style={styles.stats}>
            <Stat
              align="center"
              label={t("finish.totalVolume")}
              value={format.volumeValue(
                sumBy(results, (result) => result.volumeKg),
              )}
              unit={format.units}
            />
            <Stat
              align="center"
              label={t("workouts")}
              value={String(results.length)}
            />
            <Stat
              align="center"
              label={t("finish.records")}
              value={
                recordCount === undefined ? "–" : format.number(recordCount)
              }
            />
          </Card>
          <Comparison first={first} last={last} />
        </>
      )}
      {bests.length > 0 && (
        <Group title={t("finish.bests")}>
          {bests.map((record) => (
            <Row
              key={record.exerciseId}
              label={exerciseOf(record.exerciseId).name}
              value={format.set(record)}
              trailing={<RecordStar size={16} />}
              onPress={() =>
                navigation.navigate("ExerciseDetail", {
                  exerciseId: record.exerciseId,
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
  hero: { alignItems: "center", gap: space.md },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: space.sm,
  },
  section: { gap: space.sm },
});
