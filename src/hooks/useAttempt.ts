import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";
import { useTapGuard } from "./useTapGuard";
import { useToast } from "./useToast";

/** Awaits a write, and blocks a second tap until then. If it fails, tells the user and resolves to false. */
export function useAttempt(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  const { logger } = useServices();
  const tapGuard = useTapGuard();
  return useCallback(
    async (write) => {
      tapGuard.holdUntil(write);
      try {
        await write;
        return true;
      } catch (error) {
        logger.logError("write", error);
        toast(t("saveFailed"));
        return false;
      }
    },
    [t, toast, logger, tapGuard],
  );
}
