import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SetEditorSheet } from "../../../components/workout/SetEditorSheet";
import { useAppDispatch } from "../../../store/hooks";
import { correctLiveSet, undoLiveSet } from "../../../store/workout/setThunks";
import type { LoggedSet } from "../../../training/types";

export function LiveSetEditor({
  set,
  onClose,
}: {
  set: LoggedSet;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("player");
  const dispatch = useAppDispatch();
  return (
    <SetEditorSheet
      set={set}
      onSave={(lift) => dispatch(correctLiveSet(set.id, lift))}
      removal={{
        label: t("undoSet"),
        onPress: () => dispatch(undoLiveSet(set.id)),
      }}
      onClose={onClose}
    />
  );
}
