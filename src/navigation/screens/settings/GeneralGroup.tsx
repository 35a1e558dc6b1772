import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { UNITS } from "../../../catalog/types";
import { Group } from "../../../components";
import { ChoiceRow } from "./ChoiceRow";
import { LanguageRow } from "./LanguageRow";
import { useProfileEditor } from "./useProfileEditor";

export function GeneralGroup(): ReactElement {
  const { t } = useTranslation("settings");
  const { profile, change } = useProfileEditor();
  return (
    <Group title={t("groups.general")}>
      <ChoiceRow
        label={t("units.label")}
        icon={Ruler}
        options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={profile.units}
        onChange={(units) => void change({ units })}
      />
      <LanguageRow profile={profile} change={change} />
    </Group>
  );
}
