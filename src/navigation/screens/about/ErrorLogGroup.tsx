import Constants from "expo-constants";
import Bug from "lucide-react-native/icons/bug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Group, Row, useToast } from "../../../components";
import { useServices } from "../../../hooks/useServices";
import { useTapGuard } from "../../../hooks/useTapGuard";

export function ErrorLogGroup(): ReactElement {
  const { t } = useTranslation("about");
  const { logger, sharing } = useServices();
  const toast = useToast();
  const tapGuard = useTapGuard();

  async function shareLog(): Promise<void> {
    try {
      const entries = await logger.readEntries();
      if (entries.length === 0) return toast(t("errorLog.empty"));
      const header = `Detent ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
      await sharing.shareText([header, ...entries].join("\n"));
    } catch (error) {
      logger.logError("log.share", error);
      toast(t("errorLog.failed"));
    }
  }

  return (
    <Group footnote={t("errorLog.footnote")}>
      <Row
        label={t("errorLog.share")}
        icon={Bug}
        onPress={() => {
          const share = shareLog();
          tapGuard.holdUntil(share);
        }}
      />
    </Group>
  );
}
