import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../../store/hooks";
import { pickImport, runImport } from "../../../store/transfer/thunks";
import {
  applyAnswers,
  getAnswers,
  type SavedAnswers,
} from "../../../transfer/import/draft";
import type { ImportDraft, ImportPlan } from "../../../transfer/import/types";
import { ImportDone } from "./ImportDone";
import { ImportPreview } from "./ImportPreview";
import { ImportStart } from "./ImportStart";
import { UnitQuestion } from "./UnitQuestion";
import { useTransferTask } from "./useTransferTask";
import { Working } from "./Working";

/** The steps are one route, since a file's contents don't belong in route params. */
export function Import(): ReactElement {
  const { t } = useTranslation(["importing", "yourData"]);
  const dispatch = useAppDispatch();
  const task = useTransferTask();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  // Kept here, because the preview unmounts while an import runs.
  const [isEdited, setIsEdited] = useState(false);
  const [imported, setImported] = useState<ImportPlan | null>(null);
  // After a refusal the user corrects the file and picks it again.
  const attemptedAnswers = useRef<SavedAnswers | null>(null);

  function chooseFile(): void {
    task.run(async (onProgress) => {
      const picked = await dispatch(pickImport(onProgress));
      setIsEdited(false);
      setDraft(picked && applyAnswers(picked, attemptedAnswers.current));
    });
  }

  function importDraft(answered: ImportDraft): void {
    attemptedAnswers.current = getAnswers(answered);
    task.run(async (onProgress) => {
      setImported(await dispatch(runImport(answered, onProgress)));
    });
  }

  if (draft && imported)
    return <ImportDone fileName={draft.fileName} plan={imported} />;
  if (task.progress !== null) {
    return (
      <Working title={t(draft ? "working" : "yourData:reading")} task={task} />
    );
  }
  if (!draft) return <ImportStart task={task} onChoose={chooseFile} />;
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
      isEdited={isEdited}
      task={task}
      onChange={(answers) => {
        if (answers.choices || answers.resolutions) setIsEdited(true);
        setDraft({ ...draft, ...answers });
      }}
      onClose={() => setDraft(null)}
      onImport={() => importDraft(draft)}
    />
  );
}
