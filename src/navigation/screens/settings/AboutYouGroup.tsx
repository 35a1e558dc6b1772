import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LEVELS } from "../../../catalog/types";
import { Group } from "../../../components";
import { BodyWeightRow } from "../bodyWeight/BodyWeightRow";
import { ChoiceRow } from "./ChoiceRow";
import { useProfileEditor } from "./useProfileEditor";

export function AboutYouGroup(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { profile, change } = useProfileEditor();
  return (
    <Group title={t("groups.you")} footnote={t("groups.youFootnote")}>
      <BodyWeightRow />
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
    </Group>
  );
}
