import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./useConfirm";

/** Asks before a screen is left with unsaved changes. Returns a way back that does not ask. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaving.current) return navigation.dispatch(data.action);
    void confirm({
      title: t("unsaved.title"),
      message: t("unsaved.message"),
      confirmLabel: t("discard"),
      cancelLabel: t("unsaved.keepEditing"),
      destructive: true,
    }).then((agreed) => agreed && navigation.dispatch(data.action));
  });

  return () => {
    // A double tap on Save must not go back twice.
    if (isLeaving.current) return;
    isLeaving.current = true;
    navigation.goBack();
  };
}
