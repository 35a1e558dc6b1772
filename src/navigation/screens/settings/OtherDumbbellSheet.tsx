import Ruler from "lucide-react-native/icons/ruler";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Units } from "../../../catalog/types";
import { Group, Row, Sheet } from "../../../components";
import { DialBuilder } from "./DialBuilder";
import { DialEditions } from "./DialEditions";

interface OtherDumbbellSheetProps {
  units: Units;
  selectedSteps: readonly number[];
  onPick: (steps: number[]) => void;
  onClose: () => void;
}

export function OtherDumbbellSheet({
  units,
  selectedSteps,
  onPick,
  onClose,
}: OtherDumbbellSheetProps): ReactElement {
  const { t } = useTranslation("dials");
  const [isBuilding, setIsBuilding] = useState(false);
  return (
    <>
      <Sheet title={t("other")} onClose={onClose}>
        <Group>
          <Row
            icon={Ruler}
            label={t("builder.title")}
            hint={t("builder.hint")}
            onPress={() => setIsBuilding(true)}
          />
        </Group>
        <DialEditions
          model="other"
          units={units}
          selectedSteps={selectedSteps}
          onPick={onPick}
        />
      </Sheet>
      {isBuilding && (
        <DialBuilder
          units={units}
          onBuild={onPick}
          onClose={() => setIsBuilding(false)}
        />
      )}
    </>
  );
}
