import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, RestLengthControl, Sheet } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { ExactAlarmRow } from "./ExactAlarmRow";
import { SheetRow } from "./SheetRow";
import { SavedSwapsRow } from "./SavedSwaps";
import { useProfileEditor } from "./useProfileEditor";

export function TrainingGroup(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const format = useFormat();
  const { profile, change } = useProfileEditor();
  return (
    <Group title={t("groups.training")}>
      <SheetRow
        label={t("rest.label")}
        icon={Timer}
        value={format.clock(profile.restDefaultSec)}
      >
        {(close) => (
          <Sheet
            title={t("rest.label")}
            subtitle={t("rest.hint")}
            onClose={close}
            footer={<Button label={t("common:done")} onPress={close} />}
          >
            <RestLengthControl
              large
              value={profile.restDefaultSec}
              onChange={(restDefaultSec) => change({ restDefaultSec })}
            />
          </Sheet>
        )}
      </SheetRow>
      <ExactAlarmRow />
      <SavedSwapsRow />
    </Group>
  );
}
