import { useNavigation } from "@react-navigation/native";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { deleteTemplate } from "../../../store/setup/thunks";
import type { Template } from "../../../training/types";

interface PreviewActionsProps {
  /** The workout as the Preview now shows it, swaps included. */
  draft: Pick<Template, "name" | "muscleGroup" | "items">;
  ownTemplate: Template | undefined;
}

export function PreviewActions({
  draft,
  ownTemplate,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation(["workouts", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useWrite();

  async function remove({ id, name }: Template): Promise<void> {
    const agreed = await confirm({
      title: t("deleteTitle", { name }),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (agreed && (await write(deleteTemplate(id)))) navigation.goBack();
  }

  return (
    <>
      {ownTemplate && (
        <>
          <IconButton
            icon={Trash}
            label={t("delete")}
            onPress={() => void remove(ownTemplate)}
          />
          <IconButton
            icon={Pencil}
            label={t("edit")}
            onPress={() =>
              navigation.navigate("TemplateEditor", {
                templateId: ownTemplate.id,
              })
            }
          />
        </>
      )}
      <IconButton
        icon={BookmarkPlus}
        label={t("saveAsOwn")}
        onPress={() => navigation.navigate("TemplateEditor", { draft })}
      />
    </>
  );
}
