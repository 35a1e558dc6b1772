import { useState } from "react";
import { useAttempt, useToast } from "../../../components";
import { useAppDispatch } from "../../../store/hooks";
import type { AppThunk } from "../../../store/types";

interface Repair {
  /** Dispatches `repair`, then shows `message` with Undo. It resolves to false after a failure. */
  runRepair: (repair: AppThunk<AppThunk>, message: string) => Promise<boolean>;
  isBusy: boolean;
}

export function useRepair(): Repair {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runRepair(
    repair: AppThunk<AppThunk>,
    message: string,
  ): Promise<boolean> {
    setIsBusy(true);
    const isDone = await attempt(
      dispatch(repair).then((undo) =>
        toast(message, { onUndo: () => void attempt(dispatch(undo)) }),
      ),
    );
    setIsBusy(false);
    return isDone;
  }

  return { runRepair, isBusy };
}
