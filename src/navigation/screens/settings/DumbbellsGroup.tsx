import CircleGauge from "lucide-react-native/icons/circle-gauge";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { modelName, standardSteps } from "../../../catalog/dials";
import { Group, Sheet } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectModelSteps } from "../../../store/setup/selectors";
import { areSameSteps } from "../../../training/ownDial";
import { PairingRow } from "../pairing/PairingRow";
import { DialEditor } from "./DialEditor";
import { ModelCards } from "./ModelCards";
import { SheetRow } from "./SheetRow";
import { useProfileEditor } from "./useProfileEditor";

export function DumbbellsGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const { profile, change } = useProfileEditor();
  const { dumbbellModel: model, units } = profile;
  const isStandard = useAppSelector((state) =>
    areSameSteps(
      selectModelSteps(state, model, units),
      standardSteps(model, units),
    ),
  );
  return (
    <Group title={t("groups.dumbbells")}>
      <SheetRow
        label={t("model.label")}
        icon={Dumbbell}
        value={modelName(model)}
      >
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
        value={t(isStandard ? "dial.standard" : "dial.own")}
      >
        {(close) => <DialEditor model={model} units={units} onClose={close} />}
      </SheetRow>
      <PairingRow />
    </Group>
  );
}
