import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Sheet } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/setup/selectors";
import type { Template } from "../../../training/types";
import { groupBy } from "../../../utils/collections";

interface TemplateSheetProps {
  onPick: (template: Template) => void;
  onClose: () => void;
}

export function TemplateSheet({
  onPick,
  onClose,
}: TemplateSheetProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const byGroup = groupBy(
    useAppSelector(selectTemplates),
    ({ muscleGroup }) => muscleGroup,
  );
  return (
    <Sheet title={t("chooseWorkout")} onClose={onClose}>
      {[...byGroup].map(([group, templates]) => (
        <Group key={group} title={t(`common:muscleGroup.${group}`)}>
          {templates.map((template) => (
            <Row
              key={template.id}
              label={template.name}
              hint={t("common:exerciseCount", { count: template.items.length })}
              onPress={() => onPick(template)}
            />
          ))}
        </Group>
      ))}
    </Sheet>
  );
}
