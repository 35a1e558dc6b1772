import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import type { AppThunk } from "../../../store/types";
import { MAX_WORKOUT_NOTE_LENGTH } from "../../../training/limits";

interface WorkoutNoteProps {
  stored: string;
  /** Called for every keystroke, so that no way of leaving loses the text. */
  save: (note: string) => AppThunk;
}

export function WorkoutNote({ stored, save }: WorkoutNoteProps): ReactElement {
  const { t } = useTranslation("summary");
  const write = useWrite();
  const [note, setNote] = useState(stored);
  return (
    <TextField
      multiline
      label={t("note")}
      placeholder={t("notePlaceholder")}
      // An imported note can exceed the limit, and must not be truncated.
      maxLength={Math.max(MAX_WORKOUT_NOTE_LENGTH, note.length)}
      value={note}
      onChangeText={(text) => {
        setNote(text);
        void write(save(text));
      }}
    />
  );
}
