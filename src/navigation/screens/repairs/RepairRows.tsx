import Divide from "lucide-react-native/icons/divide";
import Merge from "lucide-react-native/icons/merge";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Group, Row } from "../../../components";
import { useHasHalvableSetsQuery } from "../../../store/repairs/reads";
import { findNamedLoadType } from "../../../training/equipment/namedEquipment";
import { HalveSheet } from "./HalveSheet";
import { MergePicker } from "./MergePicker";

/** The actions that correct an exercise's whole history. */
export function RepairRows({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation("repairs");
  const [sheet, setSheet] = useState<"halve" | "merge" | null>(null);
  // A pair's sum beyond the dial was migrated as other equipment.
  const usesDumbbells =
    exercise.loadType === "dumbbell" ||
    findNamedLoadType(exercise.name) === "dumbbell";
  const { currentData: canHalve = false } = useHasHalvableSetsQuery(
    [exercise.id],
    {
      skip: !usesDumbbells,
    },
  );
  const canMerge = !exercise.bundled;
  return (
    <>
      {(canHalve || canMerge) && (
        <Group>
          {canHalve && (
            <Row
              icon={Divide}
              label={t("halve.action")}
              hint={t("halve.hint")}
              onPress={() => setSheet("halve")}
            />
          )}
          {canMerge && (
            <Row
              icon={Merge}
              label={t("merge.action")}
              hint={t("merge.hint")}
              onPress={() => setSheet("merge")}
            />
          )}
        </Group>
      )}
      {sheet === "halve" && (
        <HalveSheet exercise={exercise} onClose={() => setSheet(null)} />
      )}
      {sheet === "merge" && (
        <MergePicker source={exercise} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
