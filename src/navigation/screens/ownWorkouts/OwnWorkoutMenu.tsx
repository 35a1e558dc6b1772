import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Sheet, useAttempt, useConfirm } from "../../../components";
import { useAppDispatch } from "../../../store/hooks";
import { deleteTemplate } from "../../../store/setup/thunks";
import type { Template } from "../../../training/types";

interface OwnWorkoutMenuProps {
  template: Template;
  positionRow: ReactNode;
  onEdit: () => void;
  onDuplicate: () => void;
  onClose: () => void;
}

export function OwnWorkoutMenu({
  template: { id, name },
  positionRow,
  onEdit,
  onDuplicate,
  onClose,
}: OwnWorkoutMenuProps): ReactElement {
  const { t } = useTranslation(["ownWorkouts", "library", "common"]);
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t("library:deleteTitle", { name }),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (agreed) await attempt(dispatch(deleteTemplate(id)));
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Group>
        <Row icon={Pencil} label={t("common:edit")} onPress={onEdit} />
        <Row icon={Copy} label={t("duplicate")} onPress={onDuplicate} />
        {positionRow}
      </Group>
      <Group>
        <Row destructive label={t("delete")} onPress={() => void remove()} />
      </Group>
    </Sheet>
  );
}
