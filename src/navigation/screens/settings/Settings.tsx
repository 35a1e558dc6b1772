import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components";
import { YourDataGroup } from "../transfer/YourDataGroup";
import { AboutAppGroup } from "./AboutAppGroup";
import { AboutYouGroup } from "./AboutYouGroup";
import { DeleteDataGroup } from "./DeleteDataGroup";
import { DumbbellsGroup } from "./DumbbellsGroup";
import { GeneralGroup } from "./GeneralGroup";
import { HealthSyncGroup } from "./HealthSyncGroup";
import { RemindersGroup } from "./RemindersGroup";
import { TrainingGroup } from "./TrainingGroup";
import { VideosGroup } from "./VideosGroup";

export function Settings(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("title")}>
      <GeneralGroup />
      <DumbbellsGroup />
      <TrainingGroup />
      <RemindersGroup />
      <AboutYouGroup />
      <HealthSyncGroup />
      <VideosGroup />
      <YourDataGroup />
      <AboutAppGroup />
      <DeleteDataGroup />
    </Screen>
  );
}
