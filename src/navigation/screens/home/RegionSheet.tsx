import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Group, Icon, Row, Sheet } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectTrainableRegions } from "../../../store/templates/building";
import { REGIONS_BY_SIZE } from "../../../training/building/movements";
import type { BodyRegion, RegionLoad } from "../../../training/history/balance";
import { toggleElement } from "../../../utils/collections";

interface RegionSheetProps {
  initialRegions: BodyRegion[];
  loads: RegionLoad[];
  /** Null leaves the choice to the builder. */
  onChoose: (regions: BodyRegion[] | null) => void;
  onClose: () => void;
}

export function RegionSheet({
  initialRegions,
  loads,
  onChoose,
  onClose,
}: RegionSheetProps): ReactElement {
  const { t } = useTranslation(["home", "common"]);
  const trainableRegions = useAppSelector(selectTrainableRegions);
  const [regions, setRegions] = useState(initialRegions);

  function getHint(region: BodyRegion): string {
    if (!trainableRegions.includes(region)) return t("regions.unsuitable");
    const daysSince =
      loads.find((load) => load.region === region)?.daysSince ?? null;
    if (daysSince === null) return t("regions.notLately");
    return daysSince > 0
      ? t("regions.daysAgo", { count: daysSince })
      : t("regions.today");
  }

  function submitChoice(choice: BodyRegion[] | null): void {
    onChoose(choice);
    onClose();
  }

  return (
    <Sheet
      title={t("regions.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("common:done")}
            disabled={regions.length === 0}
            onPress={() => submitChoice(regions)}
          />
          <Button
            variant="plain"
            size="small"
            label={t("regions.chooseForMe")}
            onPress={() => submitChoice(null)}
          />
        </>
      }
    >
      <Group>
        {REGIONS_BY_SIZE.map((region) => (
          <Row
            key={region}
            role="checkbox"
            aria-checked={regions.includes(region)}
            label={t(`common:muscleGroup.${region}`)}
            hint={getHint(region)}
            disabled={!trainableRegions.includes(region)}
            trailing={
              regions.includes(region) ? (
                <Icon icon={CircleCheck} bold />
              ) : (
                <Icon icon={Circle} tone="faint" />
              )
            }
            onPress={() => setRegions(toggleElement(regions, region))}
          />
        ))}
      </Group>
    </Sheet>
  );
}
