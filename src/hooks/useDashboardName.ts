import { useTranslation } from "react-i18next";
import { useServices } from "./useServices";

/** What this phone's health app is called. */
export function useDashboardName(): string {
  const { t } = useTranslation("health");
  return t(`dashboard.${useServices().health.dashboard}`);
}
