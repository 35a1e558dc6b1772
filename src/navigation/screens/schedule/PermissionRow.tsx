import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import { useAppSelector } from "../../../store/hooks";
import { selectNotifications } from "../../../store/reminders/slice";
import { useRequestNotifications } from "./useRequestNotifications";

/** Shows while notifications are not allowed. After a refusal it opens the system's settings. */
export function PermissionRow(): ReactNode {
  const { t } = useTranslation("reminders");
  const { device } = useServices();
  const requestNotifications = useRequestNotifications();
  const { hasPermission, wasRefused } = useAppSelector(selectNotifications);
  return (
    hasPermission === false && (
      <Row
        icon={BellOff}
        label={t("permission.allow")}
        hint={t(wasRefused ? "permission.refused" : "permission.needed")}
        onPress={() =>
          void (wasRefused ? device.openSettings() : requestNotifications())
        }
      />
    )
  );
}
