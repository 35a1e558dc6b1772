import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CHALLENGE_DAYS } from "../../../catalog/workouts";
import { Card, Deferred, Divider, SectionHeading } from "../../../components";
import { space } from "../../../theme";
import { dayState, phaseOf, weekOf } from "../../../training/challenge";
import type { ChallengeResult, Enrollment } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { ChallengeDayRow } from "./ChallengeDayRow";

const WEEKS = [...groupBy(CHALLENGE_DAYS, ({ day }) => weekOf(day))];
const WEEKS_ABOVE_FOLD = 2;

interface ChallengeWeeksProps {
  enrollment: Enrollment | null;
  results: readonly ChallengeResult[];
}

export function ChallengeWeeks({
  enrollment,
  results,
}: ChallengeWeeksProps): ReactNode {
  const { t } = useTranslation("challenge");
  return WEEKS.map(([week, days]) => (
    <Deferred key={week} enabled={week > WEEKS_ABOVE_FOLD}>
      <View style={styles.week}>
        <SectionHeading
          title={`${t("week", { week })} · ${t(`phase.${phaseOf(week)}`)}`}
        />
        <Card padded={false}>
          {days.map((entry, index) => (
            <Fragment key={entry.day}>
              {index > 0 && <Divider inset={60} />}
              <ChallengeDayRow
                entry={entry}
                state={dayState(enrollment, entry.day)}
                result={results.find(({ day }) => day === entry.day)}
              />
            </Fragment>
          ))}
        </Card>
      </View>
    </Deferred>
  ));
}

const styles = StyleSheet.create({ week: { gap: space.sm } });
