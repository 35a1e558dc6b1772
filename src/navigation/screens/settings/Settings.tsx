import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components";
import { AboutYouGroup } from "./AboutYouGroup";
import { DumbbellsGroup } from "./DumbbellsGroup";
import { GeneralGroup } from "./GeneralGroup";
import { TrainingGroup } from "./TrainingGroup";

export function Settings(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("title")}>
      <GeneralGroup />
      <DumbbellsGroup />
      <TrainingGroup />
      <AboutYouGroup />
    </Screen>
  );
}
