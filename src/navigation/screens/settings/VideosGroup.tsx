import { useFocusEffect } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { useCallback, useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Banner,
  Group,
  ProgressBar,
  Row,
  useAttempt,
  useConfirm,
} from "../../../components";
import { useServices } from "../../../hooks/useServices";
import type { DownloadState } from "../../../services/clips/types";
import { space } from "../../../theme";

function toMegabytes(bytes: number): number {
  return Math.ceil(bytes / 1_000_000);
}

export function VideosGroup(): ReactElement {
  const { t } = useTranslation("videos");
  const { clips, device } = useServices();
  const state = useSyncExternalStore(
    clips.onDownloadChange,
    clips.getDownloadState,
  );

  useFocusEffect(
    useCallback(() => {
      void clips.refreshDownloadState();
      return device.onForegroundChange(
        (isActive) => isActive && clips.refreshDownloadState(),
      );
    }, [clips, device]),
  );

  return (
    <Group title={t("title")} footnote={t("footnote")}>
      {state.status === "downloading" ? (
        <ProgressRows {...state} />
      ) : (
        <IdleRows {...state} />
      )}
    </Group>
  );
}

function ProgressRows({
  downloadedBytes,
  totalBytes,
}: DownloadState): ReactElement {
  const { t } = useTranslation("videos");
  const { clips } = useServices();
  // Auto-lock would suspend the app, and with it the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Row
        label={t("downloading")}
        icon={CloudDownload}
        hint={t("progress", {
          downloaded: toMegabytes(downloadedBytes),
          total: toMegabytes(totalBytes),
        })}
      />
      <ProgressBar
        label={t("downloading")}
        value={downloadedBytes / totalBytes}
        style={styles.inset}
      />
      <Row
        label={t("cancel")}
        icon={X}
        trailing={false}
        onPress={clips.cancelDownload}
      />
    </>
  );
}

function IdleRows({
  status,
  downloadedBytes,
  totalBytes,
}: DownloadState): ReactElement {
  const { t } = useTranslation("videos");
  const { clips } = useServices();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const hasDownloads = downloadedBytes > 0;
  const totalSize = t("size", { size: toMegabytes(totalBytes) });
  const remainingSize = t("remaining", {
    size: toMegabytes(totalBytes - downloadedBytes),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("removal.title"),
      message: t("removal.message"),
      confirmLabel: t("removal.confirm"),
      destructive: true,
    });
    if (isConfirmed) await attempt(clips.removeDownloads());
  }

  return (
    <>
      {downloadedBytes === totalBytes ? (
        <Row label={t("complete")} icon={CircleCheck} hint={totalSize} />
      ) : (
        <Row
          label={t(hasDownloads ? "resume" : "download")}
          icon={CloudDownload}
          hint={hasDownloads ? remainingSize : totalSize}
          trailing={false}
          onPress={() => void clips.downloadAll()}
        />
      )}
      {status === "failed" && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t("failed")}
          style={styles.inset}
        />
      )}
      {hasDownloads && (
        <Row
          label={t("remove")}
          icon={Trash2}
          trailing={false}
          onPress={() => void confirmRemoval()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg, marginBottom: space.md },
});
