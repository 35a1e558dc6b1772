import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Question } from "./context";
import { DialogBox } from "./DialogBox";

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (agreed: boolean) => void;
}

export function ConfirmDialog({
  question,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogBox
      title={question.title}
      message={question.message}
      onClose={() => onAnswer(false)}
      actions={[
        {
          label: question.confirmLabel,
          variant: question.destructive ? "danger" : "primary",
          testID: "confirm",
          onPress: () => onAnswer(true),
        },
        {
          label: question.cancelLabel ?? t("cancel"),
          onPress: () => onAnswer(false),
        },
      ]}
    />
  );
}
