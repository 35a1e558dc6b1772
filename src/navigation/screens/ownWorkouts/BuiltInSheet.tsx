import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Sheet } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/setup/selectors";
import type { Template } from "../../../training/types";
import { groupBy } from "../../../utils/collections";
import { useTemplateSummary } from "./useTemplateSummary";

interface BuiltInSheetProps {
  onPick: (template: Template) => void;
  onClose: () => void;
}

export function BuiltInSheet({
  onPick,
  onClose,
}: BuiltInSheetProps): ReactElement {
  const { t } = useTranslation(["ownWorkouts", "common"]);
  const summaryOf = useTemplateSummary();
  const builtIns = useAppSelector(selectTemplates).filter(
    ({ source }) => source === "builtin",
  );
  return (
    <Sheet title={t("copyBuiltIn")} onClose={onClose}>
      {[...groupBy(builtIns, (template) => template.muscleGroup)].map(
        ([group, templates]) => (
          <Group key={group} title={t(`common:muscleGroup.${group}`)}>
            {templates.map((template) => (
              <Row
                key={template.id}
                label={template.name}
                hint={summaryOf(template.items)}
                onPress={() => onPick(template)}
              />
            ))}
          </Group>
        ),
      )}
    </Sheet>
  );
}
