import { useNavigation } from "@react-navigation/native";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components";
import type { Template } from "../../../training/types";
import { useDeleteTemplate } from "../customWorkouts/useDeleteTemplate";

interface PreviewActionsProps {
  /** The workout as the Preview now shows it, swaps included. */
  draft: Pick<Template, "name" | "muscleGroup" | "items">;
  customTemplate: Template | undefined;
}

export function PreviewActions({
  draft,
  customTemplate,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation(["customWorkouts", "workouts"]);
  const navigation = useNavigation();
  const deleteTemplate = useDeleteTemplate();

  async function deleteAndGoBack(template: Template): Promise<void> {
    if (await deleteTemplate(template)) navigation.goBack();
  }

  return (
    <>
      {customTemplate && (
        <>
          <IconButton
            icon={Trash}
            label={t("delete")}
            onPress={() => void deleteAndGoBack(customTemplate)}
          />
          <IconButton
            icon={Pencil}
            label={t("edit")}
            onPress={() =>
              navigation.navigate("TemplateEditor", {
                templateId: customTemplate.id,
              })
            }
          />
        </>
      )}
      <IconButton
        icon={BookmarkPlus}
        label={t("workouts:saveAsCustom")}
        onPress={() => navigation.navigate("TemplateEditor", { draft })}
      />
    </>
  );
}
