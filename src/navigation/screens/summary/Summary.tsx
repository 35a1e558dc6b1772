import ImageIcon from "lucide-react-native/icons/image";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  FooterTray,
  Group,
  Screen,
  SwitchRow,
  Text,
  useConfirm,
} from "../../../components";
import { usePreparedWrite } from "../../../hooks/usePreparedWrite";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { useWorkoutReportQuery } from "../../../store/progress/reads";
import { selectEnrollment } from "../../../store/setup/selectors";
import {
  discardWorkout,
  noteLiveWorkout,
  prepareSave,
  saveWorkout,
} from "../../../store/workout/lifeThunks";
import { useLatestOutingsQuery } from "../../../store/workout/reads";
import {
  selectHasLiveWorkout,
  selectLiveWorkout,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import { dayState } from "../../../training/challenge";
import type { LiveWorkout } from "../../../training/types";
import { endOf } from "../../../training/workoutLife";
import { ReadFailure } from "../progress/ReadFailure";
import { NewRecords } from "../records/NewRecords";
import { ShareRecordSheet } from "../records/ShareRecordSheet";
import { useShare } from "../records/useShare";
import { AgainstLastTime } from "./AgainstLastTime";
import { useLastPresent } from "./useLastPresent";
import { usePauseRepCounting } from "./usePauseRepCounting";
import { WorkoutNote } from "./WorkoutNote";
import { WorkoutOverview } from "./WorkoutOverview";

export function Summary(): ReactNode {
  const live = useLastPresent(useAppSelector(selectLiveWorkout));
  return live && <LiveSummary {...live} />;
}

function LiveSummary({ workout, plan, sets }: LiveWorkout): ReactElement {
  const { t } = useTranslation(["summary", "records", "common"]);
  const write = useWrite();
  const confirm = useConfirm();
  const share = useShare();
  const nameOf = useWorkoutName();
  const enrollment = useAppSelector(selectEnrollment);
  const read = useWorkoutReportQuery(workout.id);
  const report = useLastPresent(read.data);
  // After Save the latest outings would be this workout's own.
  const isClosed = !useAppSelector(selectHasLiveWorkout);
  const outingsRead = useLatestOutingsQuery(
    plan.items.map((item) => item.exerciseId),
    { skip: isClosed },
  );
  const [keepDayOpen, setKeepDayOpen] = useState(false);
  const [showsCard, setShowsCard] = useState(false);
  usePauseRepCounting();
  usePreparedWrite(prepareSave());

  const toShare = report?.toShare ?? [];
  const endedEarly = plan.currentItemId !== null;
  const canKeepDayOpen =
    endedEarly &&
    workout.challengeDay !== null &&
    workout.enrollmentId === enrollment?.id &&
    dayState(enrollment, workout.challengeDay) === "available";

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
        <Button
          variant="soft"
          size="small"
          icon={ImageIcon}
          label={t("records:imageCard")}
          disabled={toShare.length === 0}
          onPress={() => setShowsCard(true)}
        />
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
            onPress: () => void write(saveWorkout({ keepDayOpen })),
          }}
        />
      }
    >
      <View style={styles.heading}>
        <Text variant="overline" tone="muted">
          {t(endedEarly ? "endedEarly" : "complete")}
        </Text>
        <Text role="heading" variant="headline">
          {t("headline")}
        </Text>
        <Text tone="muted">{nameOf(workout)}</Text>
      </View>

      <WorkoutOverview
        workout={{ ...workout, endedAt: endOf(workout, sets) }}
        sets={sets}
      />
      {canKeepDayOpen && (
        <Group>
          <SwitchRow
            label={t("keepDayOpen")}
            hint={t("keepDayOpenHint", { day: workout.challengeDay })}
            value={keepDayOpen}
            onChange={setKeepDayOpen}
          />
        </Group>
      )}
      <ReadFailure of={read.isError ? read : outingsRead} />
      {report && <NewRecords records={report.newRecords} />}
      {outingsRead.data && sets.length > 0 && (
        <AgainstLastTime sets={sets} earlier={outingsRead.data} />
      )}
      <WorkoutNote stored={workout.note} save={noteLiveWorkout} />
      <Button
        variant="dangerPlain"
        size="small"
        label={t("common:discard")}
        onPress={() => void discard()}
      />

      {showsCard && (
        <ShareRecordSheet
          records={toShare}
          onClose={() => setShowsCard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs } });
