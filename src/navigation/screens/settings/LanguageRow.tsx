import Globe from "lucide-react-native/icons/globe";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGES, type Localized } from "../../../catalog/types";
import { useServices } from "../../../hooks/useServices";
import { ChoiceRow } from "./ChoiceRow";
import type { ProfileEditor } from "./useProfileEditor";

/** Each in its own words, so that it can be found from any other. */
const NAMES: Localized = {
  en: "English",
  fr: "Français",
  de: "Deutsch",
  es: "Español",
  it: "Italiano",
};

export function LanguageRow({ profile, change }: ProfileEditor): ReactElement {
  const { t } = useTranslation("settings");
  const { device } = useServices();
  return (
    <ChoiceRow
      label={t("language.label")}
      icon={Globe}
      options={[
        {
          value: null,
          label: t("language.device"),
          hint: NAMES[device.language],
        },
        ...LANGUAGES.map((value) => ({ value, label: NAMES[value] })),
      ]}
      value={profile.language}
      onChange={(language) => change({ language })}
    />
  );
}
