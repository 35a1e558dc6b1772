import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Group,
  IconButton,
  Row,
  useConfirm,
  useToast,
} from "../../../components";
import type { ImportContents } from "../../../db/history/deleteImport";
import { useFormat } from "../../../hooks/useFormat";
import { useAppDispatch } from "../../../store/hooks";
import { usePastImportsQuery } from "../../../store/transfer/reads";
import { inspectImport, undoImport } from "../../../store/transfer/thunks";
import { toLocalDay } from "../../../training/dates";
import { preventLineBreaks } from "../../../utils/text";
import type { TransferTask } from "./useTransferTask";

const MAX_LISTED_WORKOUTS = 8;

export function PastImports({
  task,
}: {
  task: TransferTask;
}): ReactElement | null {
  const { t } = useTranslation(["importing", "common"]);
  const dispatch = useAppDispatch();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { data: imports = [] } = usePastImportsQuery();

  function formatUndoWarning({
    workoutCount,
    setCount,
    hasAmendedSets,
    edited,
  }: ImportContents): string {
    const counts = [
      workoutCount > 0 ? t("common:workoutCount", { count: workoutCount }) : [],
      t("common:setCount", { count: setCount }),
    ]
      .flat()
      .map(preventLineBreaks)
      .join(", ");
    const lines: string[] = [];
    if (setCount > 0 || !hasAmendedSets)
      lines.push(t("past.confirmMessage", { counts }));
    if (hasAmendedSets) lines.push(t("past.amended"));
    if (edited.length > 0) lines.push("", t("past.edited"));
    for (const { name, localDay } of edited.slice(0, MAX_LISTED_WORKOUTS)) {
      lines.push(`${name ?? t("common:workout")} · ${format.day(localDay)}`);
    }
    const more = edited.length - MAX_LISTED_WORKOUTS;
    if (more > 0) lines.push(t("past.more", { more }));
    return lines.join("\n");
  }

  async function confirmAndUndoImport(
    batchId: string,
    contents: ImportContents,
  ): Promise<void> {
    const agreed = await confirm({
      title: t("past.confirmTitle"),
      message: formatUndoWarning(contents),
      confirmLabel: t("common:remove"),
      cancelLabel: t("past.keep"),
      destructive: true,
    });
    if (!agreed) return;
    task.run(async () => {
      await dispatch(undoImport(batchId));
      toast(t("past.undone"));
    });
  }

  function requestUndo(batchId: string): void {
    task.run(async () => {
      const contents = await dispatch(inspectImport(batchId));
      // Not awaited, so that `task` shows no spinner while the dialog is open.
      void confirmAndUndoImport(batchId, contents);
    });
  }

  if (imports.length === 0) return null;
  return (
    <Group title={t("past.title")}>
      {imports.map(({ id, tracker, fileName, importedAt, workoutCount }) => (
        <Row
          key={id}
          testID="past-import"
          label={`${tracker === "Spreadsheet" ? t("spreadsheet") : tracker} · ${t("common:workoutCount", { count: workoutCount })}`}
          hint={`${format.day(toLocalDay(importedAt))}\n${fileName}`}
          trailing={
            <IconButton
              icon={Undo2}
              variant="soft"
              label={t("past.undoLabel", { fileName })}
              disabled={task.busy}
              onPress={() => requestUndo(id)}
            />
          }
        />
      ))}
    </Group>
  );
}
