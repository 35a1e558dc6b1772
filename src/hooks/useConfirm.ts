import { useTranslation } from "react-i18next";
import type { Confirmation } from "../services/systemUi/types";
import { useServices } from "./useServices";
import { useTapGuard } from "./useTapGuard";

type ConfirmOptions = Omit<Confirmation, "cancelLabel"> & Partial<Confirmation>;

/** Asks in the system's alert, and resolves to whether the user agreed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const tapGuard = useTapGuard();
  return async ({ cancelLabel, ...rest }) => {
    // The alert takes a moment to appear.
    tapGuard.blockScreen();
    const isConfirmed = await systemUi.confirm({
      ...rest,
      cancelLabel: cancelLabel ?? t("cancel"),
    });
    tapGuard.blockScreen();
    return isConfirmed;
  };
}
