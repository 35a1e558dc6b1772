import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LiftFields } from "../../../components/workout/LiftFields";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectEntry, type SetToDo } from "../../../store/workout/selectors";
import { valueEntered } from "../../../store/workout/slice";

/** Only this card follows the values, so that changing one renders nothing else. */
export function SetEntry({ set }: { set: SetToDo }): ReactNode {
  const { t } = useTranslation("sets");
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectEntry);
  return (
    entry && (
      <LiftFields
        lift={entry}
        steps={set.steps}
        repsHint={set.exercise.perSide ? t("perSide") : undefined}
        onChange={(change) => dispatch(valueEntered(change))}
      />
    )
  );
}
