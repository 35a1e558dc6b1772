import { useNavigation } from "@react-navigation/native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconButton, ListScreen } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import { reorderTemplates } from "../../../store/profile/thunks";
import type { Template } from "../../../training/types";
import { moveElement } from "../../../utils/collections";
import { FoundRoutinesRow } from "../routines/FoundRoutinesRow";
import { CustomWorkoutCard } from "./CustomWorkoutCard";
import { CustomWorkoutMenu } from "./CustomWorkoutMenu";
import { PositionRow } from "./Reordering";
import type { TemplateEditorParams } from "./useTemplateForm";

export function MyWorkouts(): ReactElement {
  const { t } = useTranslation("customWorkouts");
  const navigation = useNavigation();
  const write = useWrite();
  const templates = useAppSelector(selectCustomTemplates);
  const [menuId, setMenuId] = useState<string | null>(null);
  const menuIndex = templates.findIndex(({ id }) => id === menuId);
  const chosen = templates[menuIndex];

  function openEditor(params: TemplateEditorParams): void {
    setMenuId(null);
    navigation.navigate("TemplateEditor", params);
  }

  function duplicateTemplate({ name, muscleGroup, items }: Template): void {
    openEditor({
      draft: { name: t("copyName", { name }), muscleGroup, items },
    });
  }

  function saveOrder(order: Template[]): void {
    void write(reorderTemplates(order.map(({ id }) => id)));
  }

  return (
    <>
      <ListScreen
        title={t("title")}
        actions={
          <>
            {templates.length > 1 && (
              <IconButton
                icon={ArrowUpDown}
                label={t("reorder")}
                onPress={() => navigation.navigate("ReorderWorkouts")}
              />
            )}
            <IconButton
              icon={Plus}
              label={t("new")}
              onPress={() => openEditor({})}
            />
          </>
        }
        data={templates}
        renderItem={({ item: template }) => (
          <CustomWorkoutCard
            template={template}
            onOpen={() =>
              navigation.navigate("Preview", {
                source: { kind: "template", templateId: template.id },
              })
            }
            onMore={() => setMenuId(template.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: () => openEditor({}) }}
          />
        }
        ListFooterComponent={<FoundRoutinesRow />}
      />
      {chosen && (
        <CustomWorkoutMenu
          template={chosen}
          positionRow={
            <PositionRow
              items={templates}
              item={chosen}
              getMovedItems={(direction) =>
                moveElement(templates, menuIndex, menuIndex + direction)
              }
              onReorder={saveOrder}
            />
          }
          onEdit={() => openEditor({ templateId: chosen.id })}
          onDuplicate={() => duplicateTemplate(chosen)}
          onClose={() => setMenuId(null)}
        />
      )}
    </>
  );
}
