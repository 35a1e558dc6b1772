import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { deleteTemplate } from "../../../store/profile/thunks";
import type { Template } from "../../../training/types";

/** Asks first, and resolves to whether the template is gone. */
export function useDeleteTemplate(): (template: Template) => Promise<boolean> {
  const { t } = useTranslation(["customWorkouts", "library", "common"]);
  const confirm = useConfirm();
  const write = useWrite();
  return async ({ id, name }) =>
    (await confirm({
      title: t("library:deleteTitle", { name }),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    })) && write(deleteTemplate(id));
}
