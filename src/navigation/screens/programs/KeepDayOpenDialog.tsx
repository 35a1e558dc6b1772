import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components";

interface KeepDayOpenDialogProps {
  day: number | null;
  onAnswer: (keepDayOpen: boolean) => void;
  onClose: () => void;
}

/** Asks what becomes of a program day that is about to be saved with sets missing. */
export function KeepDayOpenDialog({
  day,
  onAnswer,
  onClose,
}: KeepDayOpenDialogProps): ReactElement {
  const { t } = useTranslation(["programs", "summary", "common"]);
  return (
    <Dialog
      title={t("keepOpen.title", { day })}
      message={t("keepOpen.message")}
      onClose={onClose}
      actions={[
        { label: t("summary:keepDayOpen"), onPress: () => onAnswer(true) },
        { label: t("keepOpen.markDone"), onPress: () => onAnswer(false) },
        { label: t("common:cancel"), variant: "plain", onPress: onClose },
      ]}
    />
  );
}
