import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MuscleGroup } from "../../../catalog/types";
import { Banner } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectDial } from "../../../store/setup/selectors";
import { WARM_UP_AREA, warmUpWeight } from "../../../training/warmUp";
import { preventLineBreaks } from "../../../utils/text";

interface WarmUpProps {
  muscleGroup: MuscleGroup;
  firstWeightKg: number;
}

export function WarmUp({
  muscleGroup,
  firstWeightKg,
}: WarmUpProps): ReactElement {
  const { t } = useTranslation("trainer");
  const format = useFormat();
  const dial = useAppSelector(selectDial);
  const weightKg = warmUpWeight(firstWeightKg, dial, format.units);
  const lightSet =
    weightKg === undefined
      ? t("warmUp.emptyHanded")
      : t("warmUp.lightSet", {
          weight: preventLineBreaks(format.weight(weightKg)),
        });
  return (
    <Banner
      icon={Flame}
      title={t("warmUp.title")}
      message={`${t(`warmUp.${WARM_UP_AREA[muscleGroup]}`)} ${lightSet}`}
    />
  );
}
