import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { requestNotifications } from "../../../store/reminders/thunks";

/** Explains what notifications are for and, if the user agrees, shows the system's prompt. */
export function useRequestNotifications(): () => Promise<void> {
  const { t } = useTranslation(["reminders", "common"]);
  const confirm = useConfirm();
  const write = useWrite();
  return async () => {
    const isConfirmed = await confirm({
      title: t("permission.question"),
      message: t("permission.explanation"),
      confirmLabel: t("common:continue"),
      cancelLabel: t("permission.notNow"),
    });
    if (isConfirmed) await write(requestNotifications());
  };
}
