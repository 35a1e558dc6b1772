import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Deferred,
  EmptyState,
  IconButton,
  Screen,
  useConfirm,
  useToast,
} from "../../../components";
import { HealthSyncNote } from "../../../components/HealthSyncNote";
import type { WorkoutReport } from "../../../db/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  moveWorkout,
  restoreJournalSet,
} from "../../../store/progress/journalThunks";
import { noteWorkout } from "../../../store/progress/notes";
import { useWorkoutReportQuery } from "../../../store/progress/reads";
import { knownDurationSec } from "../../../training/pastWorkouts";
import type { LoggedSet } from "../../../training/types";
import { ReadFailure } from "../progress/ReadFailure";
import { NewRecords } from "../records/NewRecords";
import { ShareRecordSheet } from "../records/ShareRecordSheet";
import { WorkoutNote } from "../summary/WorkoutNote";
import { WorkoutOverview } from "../summary/WorkoutOverview";
import { DateSheet } from "./DateSheet";
import { NextSteps } from "./NextSteps";
import { SetsEditor } from "./SetsEditor";

export function WorkoutDetail({
  route,
}: StaticScreenProps<{ workoutId: string }>): ReactElement {
  const { t } = useTranslation("journal");
  const isFocused = useIsFocused();
  const read = useWorkoutReportQuery(route.params.workoutId);
  if (read.data)
    return <SavedWorkout key={read.data.workout.id} {...read.data} />;
  return (
    <Screen>
      <ReadFailure of={read} />
      {read.data === null && isFocused && <EmptyState title={t("gone")} />}
    </Screen>
  );
}

function SavedWorkout({
  workout,
  sets,
  newRecords,
  toShare,
}: WorkoutReport): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const nameOf = useWorkoutName();
  const [sheet, setSheet] = useState<"date" | "share" | null>(null);
  const { id, localDay, challengeDay } = workout;
  const date = format.day(localDay, "full");
  // An import without a duration, such as one from FitNotes, has only a placeholder start time.
  const hasStartTime = knownDurationSec(workout) !== null;

  async function askToDelete(message: string): Promise<void> {
    const agreed = await confirm({
      title: t("deleteTitle"),
      message,
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (agreed && (await write(deleteWorkout(id)))) navigation.goBack();
  }

  async function deleteSet(set: LoggedSet): Promise<void> {
    if (sets.length === 1) return askToDelete(t("onlySetMessage"));
    await dispatch(deleteJournalSet(id, set.id));
    toast(t("setDeleted"), {
      onUndo: () => void write(restoreJournalSet(set)),
    });
  }

  return (
    <Screen
      testID="workout-detail"
      overline={
        hasStartTime
          ? `${date} · ${format.time(workout.startedAt, workout.utcOffsetMin)}`
          : date
      }
      title={nameOf(workout)}
      subtitle={
        challengeDay ? t("challengeDay", { day: challengeDay }) : undefined
      }
      actions={
        <>
          <IconButton
            icon={CalendarDays}
            label={t("changeDate")}
            onPress={() => setSheet("date")}
          />
          <IconButton
            icon={Share}
            label={t("common:share")}
            disabled={toShare.length === 0}
            onPress={() => setSheet("share")}
          />
        </>
      }
    >
      <WorkoutOverview workout={workout} sets={sets} />
      <NextSteps workout={workout} sets={sets} />
      <SetsEditor
        sets={sets}
        recordSetIds={newRecords.map((record) => record.setId)}
        onAdd={(exerciseId, lift) =>
          dispatch(addJournalSet(id, exerciseId, lift))
        }
        onEdit={(set, lift) => dispatch(editJournalSet(id, set.id, lift))}
        onDelete={deleteSet}
      />
      <Deferred>
        <WorkoutNote
          stored={workout.note}
          save={(note) => noteWorkout(id, note)}
        />
        <NewRecords records={newRecords} />
        <HealthSyncNote state={workout.healthSyncState} />
        <Button
          variant="dangerPlain"
          size="small"
          label={t("deleteWorkout")}
          onPress={() => void askToDelete(t("deleteMessage"))}
        />
      </Deferred>
      {sheet === "date" && (
        <DateSheet
          day={localDay}
          onPick={(day) => void write(moveWorkout(id, day))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "share" && (
        <ShareRecordSheet records={toShare} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
