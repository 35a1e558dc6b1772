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
  Group,
  Icon,
  Row,
  useAttempt,
  useToast,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppDispatch } from "../../../store/hooks";
import { shareBackup, shareCsv } from "../../../store/transfer/thunks";
import { useTheme } from "../../../theme";
import { problemMessage } from "../../../transfer/problemMessage";
import { TransferError, type Problem } from "../../../transfer/problems";
import { ImportRow } from "./ImportRow";

type Export = "backup" | "csv";

export function YourDataGroup(): ReactElement {
  const { t } = useTranslation("yourData");
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const attempt = useAttempt();
  const toast = useToast();
  const [busyWith, setBusyWith] = useState<Export | null>(null);
  const [backupProblem, setBackupProblem] = useState<Problem | null>(null);

  async function exportBackup(): Promise<void> {
    setBackupProblem(null);
    try {
      await dispatch(shareBackup());
    } catch (error) {
      if (!(error instanceof TransferError)) throw error;
      setBackupProblem(error.problem);
    }
  }

  async function exportCsv(): Promise<void> {
    const decimalComma = format.number(0.5, 1).includes(",");
    if (!(await dispatch(shareCsv(decimalComma)))) toast(t("nothingToExport"));
  }

  async function shareFile(kind: Export): Promise<void> {
    setBusyWith(kind);
    await attempt(kind === "csv" ? exportCsv() : exportBackup());
    setBusyWith(null);
  }

  function trailing(kind: Export): ReactElement {
    return busyWith === kind ? (
      <ActivityIndicator aria-hidden color={colors.ink} />
    ) : (
      <Icon icon={Share} tone="faint" size={18} />
    );
  }

  return (
    <>
      {backupProblem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t("backupFailed")}
          message={problemMessage(backupProblem, format.language)}
        />
      )}
      <Group title={t("title")} footnote={t("footnote")}>
        <Row
          icon={Archive}
          label={t("backUp")}
          hint={t("backUpHint")}
          trailing={trailing("backup")}
          disabled={busyWith !== null}
          onPress={() => void shareFile("backup")}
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
          disabled={busyWith !== null}
          onPress={() => void shareFile("csv")}
        />
        <ImportRow />
      </Group>
    </>
  );
}
