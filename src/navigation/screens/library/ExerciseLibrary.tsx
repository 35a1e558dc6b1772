import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components";

export function ExerciseLibrary(): ReactElement {
  const { t } = useTranslation("shell");
  return <Screen title={t("tabs.Exercises")} />;
}
