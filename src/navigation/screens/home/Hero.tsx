import { useIsFocused, useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { challengeDay } from "../../../catalog/workouts";
import { Button, Text } from "../../../components";
import { useDeferredWhileCovered } from "../../../hooks/useDeferredWhileCovered";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import { selectEnrollment } from "../../../store/setup/selectors";
import { useJournalSpanQuery } from "../../../store/progress/reads";
import {
  selectHasLiveWorkout,
  selectLiveWorkout,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import { DayNotice } from "../challenge/DayNotice";
import { LapsePrompt } from "../challenge/LapsePrompt";
import { useDayOverline } from "../challenge/useDayOverline";
import { Stopwatch } from "../player/clocks";

function Stage({
  overline,
  children,
}: {
  overline: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.stage}>
      <Text variant="overline" tone="muted" align="center">
        {overline}
      </Text>
      {children}
    </View>
  );
}

function WorkoutUnderWay(): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const nameOf = useWorkoutName();
  const workout = useDeferredWhileCovered(
    useAppSelector(selectLiveWorkout)?.workout,
  );
  if (!workout) return null;
  return (
    <>
      <Stage overline={t("inProgress")}>
        <Stopwatch
          since={workout.startedAt}
          variant="clock"
          align="center"
          maxFontSizeMultiplier={1}
        />
        <Text tone="muted" align="center">
          {nameOf(workout)} ·{" "}
          {t("common:setCount", { count: workout.setCount })}
        </Text>
      </Stage>
      <Button
        testID="resume-workout"
        label={t("resume")}
        trailingIcon={ArrowRight}
        onPress={() => navigation.navigate("Workout", { screen: "Player" })}
      />
    </>
  );
}

function ChallengeToday({ day }: { day: number }): ReactElement {
  const { t } = useTranslation("challenge");
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { language } = useFormat();
  const overlineOf = useDayOverline();
  const { title, note } = challengeDay(day);
  return (
    <>
      <Stage overline={overlineOf(day)}>
        <Text role="heading" variant="headlineSmall" align="center">
          {title[language]}
        </Text>
        <Text variant="bodySmall" tone="muted" align="center">
          {note[language]}
        </Text>
      </Stage>
      <Button
        testID="challenge-today"
        label={t("openDay", { day })}
        trailingIcon={ArrowRight}
        onPress={() =>
          navigation.navigate("Preview", { source: { kind: "challenge", day } })
        }
      />
      <DayNotice day={day} />
      {isFocused && <LapsePrompt currentDay={day} />}
    </>
  );
}

function Greeting(): ReactElement {
  const { t } = useTranslation("home");
  const format = useFormat();
  const today = useToday();
  const { data: journalSpan } = useJournalSpanQuery();
  const returning = journalSpan?.to === today ? "today" : "ready";
  return (
    <Stage overline={format.day(today, "weekdayLong")}>
      <Text
        role="heading"
        variant="headlineSmall"
        align="center"
        style={journalSpan === undefined && styles.unseen}
      >
        {t(`headline.${journalSpan === null ? "first" : returning}`)}
      </Text>
    </Stage>
  );
}

/** Leads with the thing to do now: the workout under way, else today's challenge day. */
export function Hero(): ReactElement {
  const hasLiveWorkout = useDeferredWhileCovered(
    useAppSelector(selectHasLiveWorkout),
  );
  const enrollment = useAppSelector(selectEnrollment);
  if (hasLiveWorkout) return <WorkoutUnderWay />;
  return enrollment?.status === "active" ? (
    <ChallengeToday day={enrollment.currentDay} />
  ) : (
    <Greeting />
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.lg,
  },
  unseen: { opacity: 0 },
});
