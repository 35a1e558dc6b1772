import Check from "lucide-react-native/icons/check";
import ImageIcon from "lucide-react-native/icons/image";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Celebration,
  FooterTray,
  Group,
  Icon,
  IconButton,
  Screen,
  SwitchRow,
  Text,
  useConfirm,
} from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { useWorkoutReportQuery } from "../../../store/history/reads";
import { selectCanKeepDayOpen } from "../../../store/programs/selectors";
import {
  discardWorkout,
  noteActiveWorkout,
  saveWorkout,
} from "../../../store/workout/lifecycleThunks";
import { useLatestExerciseSessionsQuery } from "../../../store/workout/reads";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { radius, space, useTheme } from "../../../theme";
import type { ActiveWorkout } from "../../../training/types";
import { getEndTime } from "../../../training/workout/lifecycle";
import { wasEndedEarly } from "../../../training/workout/plan";
import { getSetsToRate } from "../../../training/workout/setsToRate";
import { useEffortPrompt } from "../effort/useEffortPrompt";
import { ProvisionalSets } from "../player/followAlong/ProvisionalSets";
import { ReadFailure } from "../progress/ReadFailure";
import { NewRecords } from "../records/NewRecords";
import { ShareRecordSheet } from "../records/ShareRecordSheet";
import { useShare } from "../records/useShare";
import { AgainstLastTime } from "./AgainstLastTime";
import { useLastPresent } from "./useLastPresent";
import { WorkoutNote } from "./WorkoutNote";
import { WorkoutOverview } from "./WorkoutOverview";

export function Summary(): ReactNode {
  const activeWorkout = useLastPresent(useAppSelector(selectActiveWorkout));
  return activeWorkout && <WorkoutSummary {...activeWorkout} />;
}

function WorkoutSummary({ workout, plan, sets }: ActiveWorkout): ReactElement {
  const { t } = useTranslation(["summary", "records", "common"]);
  const { colors } = useTheme();
  const write = useWrite();
  const confirm = useConfirm();
  const share = useShare();
  const getWorkoutName = useWorkoutName();
  const canKeepDayOpen = useAppSelector(selectCanKeepDayOpen);
  const read = useWorkoutReportQuery(workout.id);
  const report = useLastPresent(read.data);
  const sessionsRead = useLatestExerciseSessionsQuery({
    exerciseIds: plan.items.map((item) => item.exerciseId),
    before: workout.startedAt,
  });
  const [keepDayOpen, setKeepDayOpen] = useState(false);
  const [showsCard, setShowsCard] = useState(false);
  const { question, painSheet } = useEffortPrompt(
    getSetsToRate({ plan, sets }, { isWorkoutOver: true }),
  );

  const toShare = report?.toShare ?? [];
  const endedEarly = wasEndedEarly({ plan, sets });

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t("discardTitle"),
      message: t("discardMessage"),
      confirmLabel: t("common:discard"),
      destructive: true,
    });
    if (agreed) await write(discardWorkout());
  }

  return (
    <Screen
      testID="summary"
      back={{ label: t("backToWorkout") }}
      actions={
        <>
          <Button
            variant="dangerPlain"
            size="small"
            label={t("common:discard")}
            onPress={() => void discard()}
          />
          <IconButton
            icon={ImageIcon}
            label={t("records:imageCard")}
            disabled={toShare.length === 0}
            onPress={() => setShowsCard(true)}
          />
        </>
      }
      footer={
        <FooterTray
          secondary={{
            label: t("common:share"),
            icon: Share,
            disabled: toShare.length === 0,
            onPress: () => share.text(toShare),
          }}
          primary={{
            label: t("common:save"),
            onPress: () =>
              void write(saveWorkout({ keepDayOpen, confirmsPacedSets: true })),
          }}
        />
      }
    >
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="overline" tone="muted">
            {t(endedEarly ? "endedEarly" : "complete")}
          </Text>
          <Text role="heading" variant="headline">
            {t("headline")}
          </Text>
          <Text tone="muted">{getWorkoutName(workout)}</Text>
        </View>
        <Celebration distance={64}>
          <View style={[styles.medal, { backgroundColor: colors.ink }]}>
            <Icon icon={Check} tone="onInk" size={26} bold />
          </View>
        </Celebration>
      </View>

      {canKeepDayOpen && (
        <Group>
          <SwitchRow
            label={t("keepDayOpen")}
            hint={t("keepDayOpenHint", { day: workout.programDay })}
            value={keepDayOpen}
            onChange={setKeepDayOpen}
          />
        </Group>
      )}
      <WorkoutOverview
        workout={{ ...workout, endedAt: getEndTime(workout, sets) }}
        sets={sets}
      />
      <ProvisionalSets />
      <ReadFailure of={read.isError ? read : sessionsRead} />
      {report && <NewRecords records={report.newRecords} />}
      {question}
      {painSheet}
      {sessionsRead.data && sets.length > 0 && (
        <AgainstLastTime sets={sets} earlier={sessionsRead.data} />
      )}
      <WorkoutNote stored={workout.note} save={noteActiveWorkout} />

      {showsCard && (
        <ShareRecordSheet
          records={toShare}
          onClose={() => setShowsCard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  heading: { flex: 1, gap: space.xs },
  medal: { margin: space.xs, padding: space.md, borderRadius: radius.round },
});
