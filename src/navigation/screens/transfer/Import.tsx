import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../store/hooks";
import { pickImport, runImport } from "../../../store/transfer/thunks";
import type { ImportDraft, ImportPlan } from "../../../transfer/import/plan";
import { ImportDone } from "./ImportDone";
import { ImportPreview } from "./ImportPreview";
import { ImportStart } from "./ImportStart";
import { UnitQuestion } from "./UnitQuestion";
import { useTransferTask } from "./useTransferTask";
import { Working } from "./Working";

/** The steps are one route, since a file's contents don't belong in route params. */
export function Import(): ReactElement {
  const { t } = useTranslation("importing");
  const dispatch = useAppDispatch();
  const task = useTransferTask();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [imported, setImported] = useState<ImportPlan | null>(null);

  if (!draft) {
    return (
      <ImportStart
        task={task}
        onChoose={() => task.run(() => dispatch(pickImport()).then(setDraft))}
      />
    );
  }
  if (imported) return <ImportDone fileName={draft.fileName} plan={imported} />;
  if (task.progress !== null) {
    return <Working title={t("working")} progress={task.progress} />;
  }
  if (draft.log.needsUnits && !draft.units) {
    return (
      <UnitQuestion
        log={draft.log}
        onBack={() => setDraft(null)}
        onAnswer={(units) => setDraft({ ...draft, units })}
      />
    );
  }
  return (
    <ImportPreview
      draft={draft}
      task={task}
      onChange={setDraft}
      onImport={() =>
        task.run(async (onProgress) => {
          onProgress(0);
          setImported(await dispatch(runImport(draft, onProgress)));
        })
      }
    />
  );
}
