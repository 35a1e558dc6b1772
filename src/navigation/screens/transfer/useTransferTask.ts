import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { problemMessage } from "../../../transfer/problemMessage";
import { TransferError } from "../../../transfer/problems";
import type { OnProgress } from "../../../transfer/storeSets";

export interface TransferTask {
  busy: boolean;
  /** Null unless the running work reports how far it is. */
  progress: number | null;
  /** Why the last work failed, in the user's words. */
  failure: string | null;
  run: (work: (onProgress: OnProgress) => Promise<void>) => void;
}

/** Runs one piece of file work at a time. */
export function useTransferTask(): TransferTask {
  const { t } = useTranslation();
  const { language } = useFormat();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  function run(work: (onProgress: OnProgress) => Promise<void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    work(setProgress)
      .catch((error: unknown) =>
        setFailure(
          error instanceof TransferError
            ? problemMessage(error.problem, language)
            : t("saveFailed"),
        ),
      )
      .finally(() => {
        running.current = false;
        setBusy(false);
        setProgress(null);
      });
  }

  return { busy, progress, failure, run };
}
