import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField, useAttempt } from "../../../components";

interface WorkoutNoteProps {
  stored: string;
  /** Called for every keystroke, so that no way of leaving loses the text. */
  save: (note: string) => Promise<void>;
}

export function WorkoutNote({ stored, save }: WorkoutNoteProps): ReactElement {
  const { t } = useTranslation("summary");
  const attempt = useAttempt();
  const [note, setNote] = useState(stored);
  return (
    <TextField
      multiline
      label={t("note")}
      placeholder={t("notePlaceholder")}
      value={note}
      onChangeText={(text) => {
        setNote(text);
        void attempt(save(text));
      }}
    />
  );
}
