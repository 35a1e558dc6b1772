import { usePreventRemove } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Screen, useConfirm } from "../../../components";
import type { Choice } from "../../../transfer/import/choices";
import { planImport, type ImportDraft } from "../../../transfer/import/plan";
import { FileSummary } from "./FileSummary";
import { MatchGroups } from "./MatchGroups";
import { MatchSheet } from "./MatchSheet";
import { SkippedRows } from "./SkippedRows";
import { TaskFooter } from "./TaskFooter";
import type { TransferTask } from "./useTransferTask";

interface ImportPreviewProps {
  draft: ImportDraft;
  task: TransferTask;
  /** Null gives the file up. */
  onChange: (draft: ImportDraft | null) => void;
  onImport: () => void;
}

export function ImportPreview({
  draft,
  task,
  onChange,
  onImport,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(["importing", "common"]);
  const confirm = useConfirm();
  const plan = useMemo(() => planImport(draft), [draft]);
  const [firstChoices] = useState(draft.choices);
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = plan.exercises.find(
    ({ choice }) => choice.exercise.key === openKey,
  );
  const isEdited = draft.choices !== firstChoices;
  const hasNews = plan.setCount > 0;

  function choose(changed: Choice): void {
    const choices = draft.choices.map((choice) =>
      choice.exercise === changed.exercise ? changed : choice,
    );
    onChange({ ...draft, choices });
  }

  async function leave(): Promise<void> {
    if (!isEdited) return onChange(draft.units && { ...draft, units: null });
    const agreed = await confirm({
      title: t("preview.leave"),
      confirmLabel: t("common:discard"),
      destructive: true,
    });
    if (agreed) onChange(null);
  }

  usePreventRemove(isEdited, () => void leave());

  return (
    <Screen
      overline={t("preview.from", { tracker: draft.log.tracker })}
      title={t("preview.title")}
      back={{ onPress: () => void leave() }}
      footer={
        hasNews ? (
          <TaskFooter
            task={task}
            label={t("preview.action", { count: plan.setCount })}
            onPress={onImport}
          />
        ) : (
          <Button label={t("common:done")} onPress={() => onChange(null)} />
        )
      }
    >
      {hasNews && (
        <FileSummary
          fileName={draft.fileName}
          days={plan.days}
          setCount={plan.setCount}
          exerciseCount={plan.exercises.length}
        />
      )}
      {plan.knownCount > 0 && (
        <Banner
          tone="live"
          icon={CircleCheck}
          message={
            hasNews
              ? t("preview.known", { count: plan.knownCount })
              : t("preview.nothingNew")
          }
        />
      )}
      <SkippedRows skipped={draft.log.skipped} />
      <MatchGroups exercises={plan.exercises} onOpen={setOpenKey} />
      {open && (
        <MatchSheet
          preview={open}
          onChange={choose}
          onClose={() => setOpenKey(null)}
        />
      )}
    </Screen>
  );
}
