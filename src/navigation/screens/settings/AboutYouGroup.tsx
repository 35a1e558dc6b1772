import TrendingUp from "lucide-react-native/icons/trending-up";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LEVELS } from "../../../catalog/types";
import { Group } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { BenchRow } from "./BenchRow";
import { BodyWeightSheet } from "./BodyWeightSheet";
import { ChoiceRow } from "./ChoiceRow";
import { SheetRow } from "./SheetRow";
import { useProfileEditor } from "./useProfileEditor";

export function AboutYouGroup(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const format = useFormat();
  const { profile, change } = useProfileEditor();
  return (
    <Group title={t("groups.you")} footnote={t("groups.youFootnote")}>
      <SheetRow
        label={t("bodyWeight.label")}
        icon={UserRound}
        value={
          profile.bodyWeightKg === null
            ? t("bodyWeight.unset")
            : format.weight(profile.bodyWeightKg)
        }
      >
        {(close) => <BodyWeightSheet onClose={close} />}
      </SheetRow>
      <ChoiceRow
        label={t("experience.label")}
        icon={TrendingUp}
        options={LEVELS.map((value) => ({
          value,
          label: t(`common:level.${value}`),
          hint: t(`experience.${value}`),
        }))}
        value={profile.experience}
        onChange={(experience) => void change({ experience })}
      />
      <BenchRow profile={profile} change={change} />
    </Group>
  );
}
