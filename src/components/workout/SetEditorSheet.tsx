import TrendingDown from "lucide-react-native/icons/trending-down";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { useFormat } from "../../hooks/useFormat";
import { useAppSelector } from "../../store/hooks";
import {
  selectDial,
  selectExerciseGetter,
} from "../../store/profile/selectors";
import { space } from "../../theme";
import {
  constrainActiveCorrection,
  constrainJournalCorrection,
  isImplausibleCorrection,
} from "../../training/equipment/loads";
import type { LoggedSet, SetResult } from "../../training/types";
import { Button } from "../Button";
import { useAttempt } from "../../hooks/useAttempt";
import { useConfirm } from "../../hooks/useConfirm";
import { Sheet } from "../overlays/Sheet";
import { EffortChips } from "./EffortChips";
import { RegroupSheet, type RegroupOptions } from "./RegroupSheet";
import { SetFields } from "./SetFields";
import { SetKindControl } from "./SetKindControl";

export type EditedSet = SetResult & Pick<LoggedSet, "kind" | "rpe">;

const CONSTRAINTS = {
  active: constrainActiveCorrection,
  journal: constrainJournalCorrection,
};

interface SetEditorSheetProps {
  set: EditedSet & Pick<LoggedSet, "exerciseId" | "setNo">;
  /** Where the set is, which decides how a typed weight snaps. */
  scope: keyof typeof CONSTRAINTS;
  /** The logged weight that snapping starts from, if `set` is new and only prefilled. */
  loggedKg?: number;
  /** The sheet closes once the write succeeds, and keeps the values if it fails. */
  onSave: (values: EditedSet) => Promise<unknown>;
  removal?: { label: string; onPress: () => Promise<unknown> };
  /** Offers to follow the set with a drop set. */
  onAddDropSet?: () => Promise<unknown>;
  /** Offers to join, split or move the logged set `setId`. */
  regrouping?: RegroupOptions & { setId: string };
  onClose: () => void;
}

/** Mount it while a set is being edited. */
export function SetEditorSheet({
  set: { exerciseId, setNo, kind, reps, seconds, weightKg, rpe },
  scope,
  loggedKg = weightKg,
  onSave,
  removal,
  onAddDropSet,
  regrouping,
  onClose,
}: SetEditorSheetProps): ReactElement {
  const { t } = useTranslation(["sets", "activeSet", "common", "regroup"]);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const format = useFormat();
  const exercise = useAppSelector(selectExerciseGetter)(exerciseId);
  const dial = useAppSelector(selectDial);
  const initialValues: EditedSet = { kind, reps, seconds, weightKg, rpe };
  const [values, setValues] = useState(initialValues);
  const [isWriting, setIsWriting] = useState(false);
  const [isRegrouping, setIsRegrouping] = useState(false);
  const isUnsaved = !shallowEqual(values, initialValues);
  const loggedSet = regrouping?.sets.find(({ id }) => id === regrouping.setId);

  async function closeAfter(write: Promise<unknown>): Promise<void> {
    setIsWriting(true);
    if (await attempt(write)) onClose();
    else setIsWriting(false);
  }

  async function saveValues(): Promise<void> {
    const needsConfirmation =
      scope === "journal" &&
      isImplausibleCorrection(values.weightKg, loggedKg, exercise, dial);
    const isConfirmed =
      !needsConfirmation ||
      (await confirm({
        title: t("doubled.title", { weight: format.weight(values.weightKg) }),
        message: t("doubled.message", { weight: format.weight(loggedKg) }),
        confirmLabel: t("common:save"),
      }));
    if (isConfirmed) await closeAfter(onSave(values));
  }

  return (
    <Sheet
      title={
        kind === "working"
          ? t("editTitle", { number: setNo })
          : t(`kind.${kind}`)
      }
      subtitle={exercise.name}
      unsaved={isUnsaved}
      onClose={onClose}
      footer={
        <Button
          label={t("common:save")}
          disabled={isWriting}
          onPress={() => void saveValues()}
        />
      }
    >
      <SetFields
        exercise={exercise}
        result={values}
        snap={(typedKg) =>
          CONSTRAINTS[scope](typedKg, loggedKg, exercise, dial)
        }
        onChange={(result) => setValues({ ...values, ...result })}
      />
      <SetKindControl
        value={values.kind}
        onChange={(changedKind) => setValues({ ...values, kind: changedKind })}
      />
      {scope === "journal" && (
        <EffortChips
          rpe={values.rpe}
          onChange={(changedRpe) => setValues({ ...values, rpe: changedRpe })}
        />
      )}
      {onAddDropSet && (
        <Button
          variant="outlined"
          size="small"
          icon={TrendingDown}
          label={t("activeSet:addDropSet")}
          disabled={isWriting || isUnsaved}
          onPress={() => void closeAfter(onAddDropSet())}
        />
      )}
      {(regrouping || removal) && (
        <View style={styles.actions}>
          {regrouping && (
            <Button
              variant="plain"
              size="small"
              style={styles.action}
              label={t("regroup:title")}
              disabled={isWriting || isUnsaved}
              onPress={() => setIsRegrouping(true)}
            />
          )}
          {removal && (
            <Button
              variant="dangerPlain"
              size="small"
              style={styles.action}
              label={removal.label}
              disabled={isWriting}
              onPress={() => void closeAfter(removal.onPress())}
            />
          )}
        </View>
      )}
      {isRegrouping && regrouping && loggedSet && (
        <RegroupSheet
          set={loggedSet}
          sets={regrouping.sets}
          exerciseIds={regrouping.exerciseIds}
          onPick={(picked) => {
            setIsRegrouping(false);
            void closeAfter(regrouping.onRegroup(loggedSet.id, picked));
          }}
          onClose={() => setIsRegrouping(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
});
