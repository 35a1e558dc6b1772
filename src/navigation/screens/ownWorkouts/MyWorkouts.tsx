import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { AddCard, EmptyState, IconButton, Screen } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectOwnTemplates } from "../../../store/setup/selectors";
import { reorderTemplates } from "../../../store/setup/thunks";
import type { Template } from "../../../training/types";
import { TemplateSheet } from "../journal/TemplateSheet";
import { OwnWorkoutCard } from "./OwnWorkoutCard";
import { OwnWorkoutMenu } from "./OwnWorkoutMenu";
import { DraggableList, PositionRow } from "./Reordering";
import type { TemplateEditorParams } from "./useTemplateForm";

export function MyWorkouts(): ReactElement {
  const { t } = useTranslation("ownWorkouts");
  const navigation = useNavigation();
  const write = useWrite();
  const scroller = useAnimatedRef<ScrollView>();
  const templates = useAppSelector(selectOwnTemplates);
  const [menuId, setMenuId] = useState<string | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  const chosen = templates.find(({ id }) => id === menuId);

  function edit(params: TemplateEditorParams): void {
    setMenuId(null);
    setIsCopying(false);
    navigation.navigate("TemplateEditor", params);
  }

  function duplicate({ name, muscleGroup, items }: Template): void {
    edit({ draft: { name: t("copyName", { name }), muscleGroup, items } });
  }

  function reorder(order: Template[]): void {
    void write(reorderTemplates(order.map(({ id }) => id)));
  }

  return (
    <Screen
      title={t("title")}
      scrollRef={scroller}
      actions={
        <IconButton icon={Plus} label={t("new")} onPress={() => edit({})} />
      }
    >
      {templates.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: () => edit({}) }}
        />
      ) : (
        <DraggableList
          items={templates}
          scroller={scroller}
          onReorder={reorder}
          renderItem={(template) => (
            <OwnWorkoutCard
              template={template}
              onOpen={() =>
                navigation.navigate("Preview", {
                  source: { kind: "template", templateId: template.id },
                })
              }
              onMore={() => setMenuId(template.id)}
            />
          )}
        />
      )}
      <AddCard
        icon={Copy}
        label={t("copyExisting")}
        onPress={() => setIsCopying(true)}
      />
      {isCopying && (
        <TemplateSheet onPick={duplicate} onClose={() => setIsCopying(false)} />
      )}
      {chosen && (
        <OwnWorkoutMenu
          template={chosen}
          positionRow={
            <PositionRow items={templates} item={chosen} onReorder={reorder} />
          }
          onEdit={() => edit({ templateId: chosen.id })}
          onDuplicate={() => duplicate(chosen)}
          onClose={() => setMenuId(null)}
        />
      )}
    </Screen>
  );
}
