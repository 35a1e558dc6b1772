import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SetEditorSheet } from "../../../components/workout/SetEditorSheet";
import { selectProvisionalSets } from "../../../store/followAlong/selectors";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { addDropSet } from "../../../store/workout/planThunks";
import { regroupSet } from "../../../store/workout/regroupThunks";
import {
  selectActiveWorkout,
  selectDropSetWeightKg,
} from "../../../store/workout/selectors";
import { correctSet, undoSet } from "../../../store/workout/setThunks";
import type { LoggedSet } from "../../../training/types";

export function ActiveSetEditor({
  set,
  onClose,
}: {
  set: LoggedSet;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("player");
  const dispatch = useAppDispatch();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  // Regrouping would move unconfirmed reps into a confirmed set.
  const isProvisional = useAppSelector((state) =>
    selectProvisionalSets(state).some(({ id }) => id === set.id),
  );
  const allowsDropSet = useAppSelector(
    (state) => selectDropSetWeightKg(state, set.id) !== null,
  );
  return (
    <SetEditorSheet
      set={set}
      scope="active"
      onSave={(lift) => dispatch(correctSet(set.id, lift))}
      removal={{
        label: t("undoSet"),
        onPress: () => dispatch(undoSet(set.id)),
      }}
      onAddDropSet={
        allowsDropSet && !isProvisional
          ? () => dispatch(addDropSet(set.id))
          : undefined
      }
      regrouping={
        activeWorkout && !isProvisional
          ? {
              setId: set.id,
              sets: activeWorkout.sets,
              exerciseIds: activeWorkout.plan.items.map(
                ({ exerciseId }) => exerciseId,
              ),
              onRegroup: (setId, regrouping) =>
                dispatch(regroupSet(setId, regrouping)),
            }
          : undefined
      }
      onClose={onClose}
    />
  );
}
