import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "../../../components";
import { useBodyWeightField } from "./useBodyWeightField";
import { useProfileEditor } from "./useProfileEditor";

export function BodyWeightSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { profile, change } = useProfileEditor();
  const { field, reading, submit } = useBodyWeightField(
    profile.bodyWeightKg,
    async (bodyWeightKg) => {
      if (await change({ bodyWeightKg })) onClose();
    },
  );
  return (
    <Sheet
      title={t("bodyWeight.label")}
      unsaved={reading !== profile.bodyWeightKg}
      onClose={onClose}
      footer={<Button label={t("common:save")} onPress={submit} />}
    >
      <TextField autoFocus onSubmitEditing={submit} {...field} />
    </Sheet>
  );
}
