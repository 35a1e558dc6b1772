import { usePreventRemove } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Screen, useConfirm } from "../../../components";
import { planImport } from "../../../transfer/import/plan";
import type {
  Choice,
  Duplicate,
  ImportDraft,
  Resolution,
} from "../../../transfer/import/types";
import { Duplicates } from "./Duplicates";
import { FileSummary } from "./FileSummary";
import { FutureWorkouts } from "./FutureWorkouts";
import { LeftOut } from "./LeftOut";
import { MatchGroups } from "./MatchGroups";
import { MatchSheet } from "./MatchSheet";
import { PairQuestion } from "./PairQuestion";
import { TaskFooter } from "./TaskFooter";
import type { TransferTask } from "./useTransferTask";

interface ImportPreviewProps {
  draft: ImportDraft;
  /** Whether leaving would lose the user's corrections. */
  isEdited: boolean;
  task: TransferTask;
  onChange: (answers: Partial<ImportDraft>) => void;
  onClose: () => void;
  onImport: () => void;
}

export function ImportPreview({
  draft,
  isEdited,
  task,
  onChange,
  onClose,
  onImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const confirm = useConfirm();
  const plan = useMemo(() => planImport(draft), [draft]);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = plan.exercises.find(
    ({ choice }) => choice.exercise.key === openKey,
  );
  const { tracker } = draft.log;
  const workoutCount = plan.workouts.length;
  const extendedCount = plan.workouts.filter(
    ({ target }) => target?.isReplaced === false,
  ).length;

  function choose(changed: Choice): void {
    const choices = draft.choices.map((choice) =>
      choice.exercise === changed.exercise ? changed : choice,
    );
    onChange({ choices });
  }

  function resolveDuplicates(
    duplicates: readonly Duplicate[],
    resolution: Resolution,
  ): void {
    const resolutions = new Map(draft.resolutions);
    for (const { read } of duplicates) resolutions.set(read, resolution);
    onChange({ resolutions });
  }

  async function leave(): Promise<void> {
    if (!isEdited) return draft.units ? onChange({ units: null }) : onClose();
    const agreed = await confirm({
      title: t("preview.leave"),
      confirmLabel: t("common:discard"),
      destructive: true,
    });
    if (agreed) onClose();
  }

  usePreventRemove(isEdited, () => void leave());

  return (
    <Screen
      overline={t("preview.from", { tracker, context: tracker })}
      title={t("preview.title")}
      back={{ onPress: () => void leave() }}
      footer={
        workoutCount > 0 ? (
          <TaskFooter
            task={task}
            label={
              plan.setCount > 0
                ? t("preview.action", { count: plan.setCount })
                : t("preview.update", { count: workoutCount })
            }
            disabled={plan.pairExercise !== null && draft.pairRule === null}
            onPress={onImport}
          />
        ) : (
          <Button label={t("common:done")} onPress={onClose} />
        )
      }
    >
      {workoutCount > 0 && (
        <FileSummary
          fileName={draft.fileName}
          days={plan.days}
          setCount={plan.setCount}
          exerciseCount={plan.exercises.length}
        />
      )}
      {plan.pairExercise && (
        <PairQuestion
          draft={draft}
          exercise={plan.pairExercise}
          rule={draft.pairRule}
          isReimport={plan.knownCount + extendedCount > 0}
          onChange={(pairRule) => onChange({ pairRule })}
        />
      )}
      <FutureWorkouts
        days={plan.futureDays}
        areIncluded={draft.includesFuture}
        onChange={(includesFuture) => onChange({ includesFuture })}
      />
      {extendedCount > 0 && (
        <Banner
          icon={ListPlus}
          message={t("preview.extended", { count: extendedCount })}
        />
      )}
      {plan.knownCount > 0 && (
        <Banner
          tone="live"
          icon={CircleCheck}
          message={
            plan.knownCount < draft.log.workouts.length
              ? t("preview.known", { count: plan.knownCount })
              : t("preview.nothingNew")
          }
        />
      )}
      <Duplicates duplicates={plan.duplicates} onResolve={resolveDuplicates} />
      <LeftOut log={draft.log} />
      <MatchGroups exercises={plan.exercises} onOpen={setOpenKey} />
      {open && (
        <MatchSheet
          draft={draft}
          preview={open}
          onChange={choose}
          onClose={() => setOpenKey(null)}
        />
      )}
    </Screen>
  );
}
