import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Icon,
  List,
  NumberBadge,
  Row,
  Sheet,
} from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTemplates } from "../../../store/profile/selectors";
import { selectTemplateItemsGetter } from "../../../store/templates/fitting";
import type { Template } from "../../../training/types";
import { useTemplateSummary } from "../customWorkouts/useTemplateSummary";

interface Selection {
  templateIds: readonly string[];
  onChange: (templateIds: string[]) => void;
}

function TemplateRow({
  template,
  templateIds,
  onChange,
}: Selection & { template: Template }): ReactElement {
  const { t } = useTranslation("workouts");
  const getItems = useAppSelector(selectTemplateItemsGetter);
  const summary = useTemplateSummary(getItems(template));
  const index = templateIds.indexOf(template.id);
  const isSelected = index >= 0;
  return (
    <Row
      role="checkbox"
      aria-checked={isSelected}
      label={template.name}
      hint={
        template.source === "user" ? `${t("custom")} · ${summary}` : summary
      }
      trailing={
        isSelected ? (
          <NumberBadge value={index + 1} inverted />
        ) : (
          <Icon icon={Plus} tone="muted" />
        )
      }
      onPress={() =>
        onChange(
          isSelected
            ? templateIds.toSpliced(index, 1)
            : [...templateIds, template.id],
        )
      }
    />
  );
}

/** Lists the user's workouts and then the built-in ones. They join the rotation in the order of the taps. */
export function RotationWorkoutsSheet({
  onClose,
  ...selection
}: Selection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["programList", "common"]);
  const templates = useAppSelector(selectTemplates);
  return (
    <Sheet
      tall
      padded={false}
      title={t("addWorkouts")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <List
        data={templates}
        extraData={selection.templateIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TemplateRow template={item} {...selection} />
        )}
      />
    </Sheet>
  );
}
