import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Sheet } from "../../../components";
import type { Template } from "../../../training/types";
import { useDeleteTemplate } from "./useDeleteTemplate";

interface CustomWorkoutMenuProps {
  template: Template;
  positionRow: ReactNode;
  onEdit: () => void;
  onDuplicate: () => void;
  onClose: () => void;
}

export function CustomWorkoutMenu({
  template,
  positionRow,
  onEdit,
  onDuplicate,
  onClose,
}: CustomWorkoutMenuProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "common"]);
  const remove = useDeleteTemplate();
  return (
    <Sheet title={template.name} onClose={onClose}>
      <Group>
        <Row icon={Pencil} label={t("common:edit")} onPress={onEdit} />
        <Row icon={Copy} label={t("duplicate")} onPress={onDuplicate} />
        {positionRow}
      </Group>
      <Group>
        <Row
          destructive
          label={t("delete")}
          onPress={() => void remove(template)}
        />
      </Group>
    </Sheet>
  );
}
