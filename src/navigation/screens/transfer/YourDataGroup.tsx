import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import {
  Banner,
  Dialog,
  Group,
  Icon,
  ProgressBar,
  Row,
  useToast,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppDispatch } from "../../../store/hooks";
import { shareBackup, shareCsv } from "../../../store/transfer/thunks";
import { useTheme } from "../../../theme";
import { ImportRow } from "./ImportRow";
import { useTransferTask } from "./useTransferTask";

type Export = "backup" | "csv";

export function YourDataGroup(): ReactElement {
  const { t } = useTranslation(["yourData", "common"]);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const toast = useToast();
  const task = useTransferTask();
  const [lastExport, setLastExport] = useState<Export>("backup");

  function shareFile(kind: Export): void {
    setLastExport(kind);
    task.run(async (onProgress) => {
      if (kind === "backup") return dispatch(shareBackup(onProgress));
      const decimalComma = format.number(0.5, 1).includes(",");
      if (!(await dispatch(shareCsv(decimalComma, onProgress))))
        toast(t("nothingToExport"));
    });
  }

  function trailing(kind: Export): ReactElement {
    return task.busy && lastExport === kind ? (
      <ActivityIndicator aria-hidden color={colors.ink} />
    ) : (
      <Icon icon={Share} tone="faint" size={18} />
    );
  }

  return (
    <>
      {task.failure ? (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={lastExport === "backup" ? t("backupFailed") : undefined}
          message={task.failure}
        />
      ) : null}
      {task.progress !== null && task.progress < 1 && (
        <Dialog
          title={t("preparing")}
          actions={[
            {
              variant: "soft",
              label: t("common:cancel"),
              onPress: task.cancel,
            },
          ]}
          onClose={task.cancel}
        >
          <ProgressBar label={t("preparing")} value={task.progress} />
        </Dialog>
      )}
      <Group title={t("title")} footnote={t("footnote")}>
        <Row
          icon={Archive}
          label={t("backUp")}
          hint={t("backUpHint")}
          trailing={trailing("backup")}
          disabled={task.busy}
          onPress={() => shareFile("backup")}
        />
        <Row
          icon={ArchiveRestore}
          label={t("restore.title")}
          onPress={() => navigation.navigate("Restore")}
        />
        <Row
          icon={FileSpreadsheet}
          label={t("exportCsv")}
          hint={t("exportHint")}
          trailing={trailing("csv")}
          disabled={task.busy}
          onPress={() => shareFile("csv")}
        />
        <ImportRow />
      </Group>
    </>
  );
}
