import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  useConfirm,
  useToast,
} from "../../../components";
import type { WorkoutReport } from "../../../db/history/reports";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppDispatch } from "../../../store/hooks";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  regroupJournalSet,
  restoreJournalSet,
} from "../../../store/history/journalThunks";
import { useWorkoutReportQuery } from "../../../store/history/reads";
import { getKnownDurationSec } from "../../../training/history/pastWorkouts";
import type { LoggedSet } from "../../../training/types";
import { useWorkoutDayLabel } from "../programs/useWorkoutDayLabel";
import { ReadFailure } from "../progress/ReadFailure";
import { NewRecords } from "../records/NewRecords";
import { ShareRecordSheet } from "../records/ShareRecordSheet";
import { WorkoutOverview } from "../summary/WorkoutOverview";
import { DetailsSheet } from "./DetailsSheet";
import { HealthSyncNote } from "./HealthSyncNote";
import { PlanNextButton } from "./PlanNextButton";
import { SavedWorkoutNote } from "./SavedWorkoutNote";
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
  const getWorkoutName = useWorkoutName();
  const [sheet, setSheet] = useState<"details" | "share" | null>(null);
  const { id, localDay } = workout;
  const dayLabel = useWorkoutDayLabel(workout);
  const date = format.day(localDay, "full");
  // An import without a duration, such as one from FitNotes, has only a placeholder start time.
  const hasStartTime = getKnownDurationSec(workout) !== null;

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
      title={getWorkoutName(workout)}
      subtitle={dayLabel}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t("editDetails")}
            onPress={() => setSheet("details")}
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
      <PlanNextButton workoutId={id} />
      <SetsEditor
        startedAt={workout.startedAt}
        sets={sets}
        recordSetIds={newRecords.map((record) => record.setId)}
        onAdd={(exerciseId, lift) =>
          dispatch(addJournalSet(id, exerciseId, lift))
        }
        onEdit={(set, lift) => dispatch(editJournalSet(id, set.id, lift))}
        onDelete={deleteSet}
        regrouping={{
          sets,
          exerciseIds: sets.map(({ exerciseId }) => exerciseId),
          onRegroup: (setId, regrouping) =>
            dispatch(regroupJournalSet(id, setId, regrouping)),
        }}
      />
      <SavedWorkoutNote workout={workout} />
      <NewRecords records={newRecords} />
      <HealthSyncNote workout={workout} />
      <Button
        variant="dangerPlain"
        size="small"
        label={t("deleteWorkout")}
        onPress={() => void askToDelete(t("deleteMessage"))}
      />
      {sheet === "details" && (
        <DetailsSheet workout={workout} onClose={() => setSheet(null)} />
      )}
      {sheet === "share" && (
        <ShareRecordSheet records={toShare} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
