import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, useConfirm } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { deleteRotation } from "../../../store/programs/thunks";

export function RotationActions({
  rotationId,
}: {
  rotationId: string;
}): ReactElement {
  const { t } = useTranslation(["programList", "common"]);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const write = useWrite();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("deleteTitle"),
      message: t("deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isConfirmed && (await write(deleteRotation(rotationId))))
      navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("deleteRotation")}
        onPress={() => void confirmDelete()}
      />
      <IconButton
        icon={Pencil}
        label={t("editRotation")}
        onPress={() => navigation.navigate("RotationEditor", { rotationId })}
      />
    </>
  );
}
