import CircleGauge from "lucide-react-native/icons/circle-gauge";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Sheet } from "../../../components";
import { useModelName } from "../../../hooks/useModelName";
import { useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/profile/selectors";
import { isCatalogDial } from "../../../training/equipment/customDial";
import { PairingRow } from "../pairing/PairingRow";
import { DialEditor } from "./DialEditor";
import { EquipmentRow } from "./EquipmentRow";
import { ModelCards } from "./ModelCards";
import { SheetRow } from "./SheetRow";
import { useProfileEditor } from "./useProfileEditor";

export function DumbbellsGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const { profile, change } = useProfileEditor();
  const { dumbbellModel: model, units } = profile;
  const isStandard = useAppSelector((state) =>
    isCatalogDial(selectModelSteps(state, model, units), model, units),
  );
  const modelName = useModelName(model);
  return (
    <Group title={t("groups.dumbbells")}>
      <SheetRow label={t("model.label")} icon={Dumbbell} value={modelName}>
        {(close) => (
          <Sheet title={t("model.label")} onClose={close}>
            <ModelCards
              profile={profile}
              change={(patch) => {
                close();
                void change(patch);
              }}
            />
          </Sheet>
        )}
      </SheetRow>
      <SheetRow
        label={t("dial.label")}
        icon={CircleGauge}
        value={t(isStandard ? "dial.standard" : "dial.custom")}
      >
        {(close) => <DialEditor model={model} units={units} onClose={close} />}
      </SheetRow>
      <PairingRow />
      <EquipmentRow profile={profile} change={change} />
    </Group>
  );
}
