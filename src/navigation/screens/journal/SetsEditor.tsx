import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AddCard,
  Button,
  Card,
  Divider,
  SwipeToDelete,
  useAttempt,
} from "../../../components";
import { ExercisePickerSheet } from "../../../components/exercise";
import type { RegroupOptions } from "../../../components/workout/RegroupSheet";
import { SetEditorSheet } from "../../../components/workout/SetEditorSheet";
import { SetRow } from "../../../components/workout/SetRow";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { draftSets } from "../../../store/history/draftSets";
import {
  selectDial,
  selectExerciseGetter,
} from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { constrainWeight } from "../../../training/equipment/loads";
import { findSupersetPartners } from "../../../training/history/supersets";
import type {
  SetDetails,
  TypedSet,
} from "../../../training/history/pastWorkouts";
import {
  createDefaultItem,
  getMainSets,
} from "../../../training/templates/templates";
import type { Instant, LoggedSet } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { ExerciseHeading } from "./ExerciseHeading";

type ShownSet = TypedSet & Pick<LoggedSet, "source" | "note">;

interface NumberedSetRowProps<Entry> {
  set: Entry;
  setNo: number;
  isRecord: boolean | undefined;
  onEdit: (set: Entry & { setNo: number }) => void;
}

/** Its props are stable, so an edit re-renders only the edited row. */
function NumberedSetRow<Entry extends ShownSet>({
  set,
  setNo,
  isRecord,
  onEdit,
}: NumberedSetRowProps<Entry>): ReactElement {
  const exercise = useAppSelector(selectExerciseGetter)(set.exerciseId);
  const numberedSet = { ...set, setNo };
  return (
    <SetRow
      set={numberedSet}
      exercise={exercise}
      isRecord={isRecord}
      onPress={() => onEdit(numberedSet)}
    />
  );
}

interface SetsEditorProps<Entry> {
  /** An added exercise starts with what was last lifted before this. */
  startedAt: Instant;
  sets: readonly Entry[];
  recordSetIds?: readonly string[];
  onAdd: (exerciseId: string, values: SetDetails) => unknown;
  onEdit: (set: Entry, values: SetDetails) => unknown;
  onDelete: (set: Entry) => unknown;
  /** For sets that are stored. */
  regrouping?: RegroupOptions;
}

/** A workout's sets by exercise. Where a callback returns a promise, its sheet waits for it. */
export function SetsEditor<Entry extends ShownSet>({
  startedAt,
  sets,
  recordSetIds,
  onAdd,
  onEdit,
  onDelete,
  regrouping,
}: SetsEditorProps<Entry>): ReactElement {
  const { t } = useTranslation("journal");
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const getExercise = useAppSelector(selectExerciseGetter);
  const dial = useAppSelector(selectDial);
  const [editing, setEditing] = useState<(Entry & { setNo: number }) | null>(
    null,
  );
  /** The set that the new one starts out as. */
  const [adding, setAdding] = useState<TypedSet>();
  const [isPicking, setIsPicking] = useState(false);
  const byExercise = groupBy(sets, (set) => set.exerciseId);

  async function startAdding(exerciseId: string): Promise<void> {
    const defaultSets: readonly TypedSet[] =
      byExercise.get(exerciseId) ??
      (await dispatch(
        draftSets([createDefaultItem(getExercise(exerciseId))], startedAt),
      ));
    setAdding(getMainSets(defaultSets).at(-1));
  }

  const addSheet = adding && (
    <SetEditorSheet
      set={{
        ...adding,
        weightKg: constrainWeight(
          adding.weightKg,
          getExercise(adding.exerciseId),
          dial,
        ),
        rpe: null,
        setNo: (byExercise.get(adding.exerciseId)?.length ?? 0) + 1,
      }}
      scope="journal"
      loggedKg={adding.weightKg}
      onSave={async (values) => {
        await onAdd(adding.exerciseId, values);
        setAdding(undefined);
        setIsPicking(false);
      }}
      onClose={() => setAdding(undefined)}
    />
  );

  return (
    <View style={styles.exercises}>
      {[...byExercise].map(([exerciseId, exerciseSets]) => (
        <Card key={exerciseId} testID="exercise-sets" padded={false}>
          <ExerciseHeading
            exerciseId={exerciseId}
            partnerIds={findSupersetPartners(sets, exerciseId)}
          />
          {exerciseSets.map((set, index) => (
            <SwipeToDelete
              key={set.id}
              onDelete={() => attempt(Promise.resolve(onDelete(set)))}
            >
              <NumberedSetRow
                set={set}
                setNo={index + 1}
                isRecord={recordSetIds?.includes(set.id)}
                onEdit={setEditing}
              />
            </SwipeToDelete>
          ))}
          <Divider />
          <Button
            variant="plain"
            size="small"
            icon={Plus}
            label={t("addSet")}
            onPress={() => void attempt(startAdding(exerciseId))}
          />
        </Card>
      ))}
      <AddCard label={t("addExercise")} onPress={() => setIsPicking(true)} />
      <ExercisePickerSheet
        visible={isPicking}
        title={t("addExercise")}
        onPick={({ id }) => void attempt(startAdding(id))}
        onClose={() => setIsPicking(false)}
      >
        {addSheet}
      </ExercisePickerSheet>
      {!isPicking && addSheet}
      {editing && (
        <SetEditorSheet
          set={editing}
          scope="journal"
          onSave={async (values) => await onEdit(editing, values)}
          removal={{
            label: t("deleteSet"),
            onPress: async () => await onDelete(editing),
          }}
          regrouping={regrouping && { ...regrouping, setId: editing.id }}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exercises: { gap: space.md },
});
