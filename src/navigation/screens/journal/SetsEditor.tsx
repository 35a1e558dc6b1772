import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  AddCard,
  Button,
  Card,
  Deferred,
  Divider,
  useAttempt,
} from "../../../components";
import { ExercisePickerSheet } from "../../../components/exercise";
import { SetEditorSheet } from "../../../components/workout/SetEditorSheet";
import { SetRow } from "../../../components/workout/SetRow";
import { useAppDispatch } from "../../../store/hooks";
import { draftSets } from "../../../store/progress/draftSets";
import { space } from "../../../theme";
import type { TypedSet } from "../../../training/pastWorkouts";
import { trainerItem } from "../../../training/templates";
import type { Lift, LoggedSet } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { ExerciseHeading } from "./ExerciseHeading";

const CARDS_ABOVE_FOLD = 1;

type ShownSet = TypedSet & Pick<LoggedSet, "type" | "source" | "note">;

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
  const numberedSet = { ...set, setNo };
  return (
    <SetRow
      set={numberedSet}
      isRecord={isRecord}
      onPress={() => onEdit(numberedSet)}
    />
  );
}

interface SetsEditorProps<Entry> {
  sets: readonly Entry[];
  recordSetIds?: readonly string[];
  onAdd: (exerciseId: string, lift: Lift) => unknown;
  onEdit: (set: Entry, lift: Lift) => unknown;
  onDelete: (set: Entry) => unknown;
}

/** A workout's sets by exercise. Where a callback returns a promise, its sheet waits for it. */
export function SetsEditor<Entry extends ShownSet>({
  sets,
  recordSetIds,
  onAdd,
  onEdit,
  onDelete,
}: SetsEditorProps<Entry>): ReactElement {
  const { t } = useTranslation("journal");
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [editing, setEditing] = useState<(Entry & { setNo: number }) | null>(
    null,
  );
  /** The set that the new one starts out as. */
  const [adding, setAdding] = useState<TypedSet>();
  const [isPicking, setIsPicking] = useState(false);
  const byExercise = groupBy(sets, (set) => set.exerciseId);

  async function startAdding(exerciseId: string): Promise<void> {
    const defaultSets =
      byExercise.get(exerciseId) ??
      (await dispatch(draftSets([trainerItem(exerciseId, 1)])));
    setAdding(defaultSets.at(-1));
  }

  const addSheet = adding && (
    <SetEditorSheet
      set={{
        ...adding,
        setNo: (byExercise.get(adding.exerciseId)?.length ?? 0) + 1,
      }}
      exerciseSets={byExercise.get(adding.exerciseId)}
      onSave={async (lift) => {
        await onAdd(adding.exerciseId, lift);
        setAdding(undefined);
        setIsPicking(false);
      }}
      onClose={() => setAdding(undefined)}
    />
  );

  return (
    <View style={styles.exercises}>
      {[...byExercise].map(([exerciseId, ofExercise], cardIndex) => (
        <Deferred key={exerciseId} enabled={cardIndex >= CARDS_ABOVE_FOLD}>
          <Card testID="exercise-sets" padded={false}>
            <ExerciseHeading exerciseId={exerciseId} />
            {ofExercise.map((set, index) => (
              <NumberedSetRow
                key={set.id}
                set={set}
                setNo={index + 1}
                isRecord={recordSetIds?.includes(set.id)}
                onEdit={setEditing}
              />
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
        </Deferred>
      ))}
      <Deferred enabled={byExercise.size > CARDS_ABOVE_FOLD}>
        <AddCard label={t("addExercise")} onPress={() => setIsPicking(true)} />
      </Deferred>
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
          exerciseSets={byExercise.get(editing.exerciseId)}
          onSave={async (lift) => await onEdit(editing, lift)}
          removal={{
            label: t("deleteSet"),
            onPress: async () => await onDelete(editing),
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exercises: { gap: space.md },
});
