import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useTapGuard } from "../../../hooks/useTapGuard";
import { formatTransferError } from "../../../transfer/formatTransferError";
import { TransferError } from "../../../transfer/errors";
import {
  CancelledError,
  createProgressReporter,
  type OnProgress,
} from "../../../utils/progress";

export interface TransferTask {
  busy: boolean;
  /** Null until the work has run long enough to need a progress bar. */
  progress: number | null;
  /** Why the last work failed, in the user's words. */
  failure: string | null;
  run: (work: (onProgress: OnProgress) => Promise<void>) => void;
  /** Stops the work at its next call of `onProgress`. */
  cancel: () => void;
}

/** Runs one piece of file work at a time. */
export function useTransferTask(): TransferTask {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { logger } = useServices();
  const tapGuard = useTapGuard();
  const controller = useRef<AbortController | null>(null);
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  function run(work: (onProgress: OnProgress) => Promise<void>): void {
    if (controller.current) return;
    controller.current = new AbortController();
    setBusy(true);
    setFailure(null);
    let hasShownProgress = false;
    function showProgress(share: number): void {
      // The progress bar comes with Cancel, which may replace the button that started the work.
      if (!hasShownProgress) tapGuard.blockScreen();
      hasShownProgress = true;
      setProgress(share);
    }
    work(createProgressReporter(controller.current.signal, showProgress))
      .catch((error: unknown) => {
        if (error instanceof CancelledError) return;
        logger.logError("transfer", error);
        setFailure(
          error instanceof TransferError
            ? formatTransferError(error.details, language)
            : t("saveFailed"),
        );
      })
      .finally(() => {
        controller.current = null;
        setBusy(false);
        setProgress(null);
      });
  }

  return {
    busy,
    progress,
    failure,
    run,
    cancel: () => controller.current?.abort(),
  };
}
