import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Group, Row, Screen } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { PickedBackup } from "../../../store/transfer/thunks";
import { localDayAt } from "../../../training/dates";
import { HOLDINGS, type Holding } from "../../../transfer/backup/compareBackup";
import { FileSummary } from "./FileSummary";
import { TaskFooter } from "./TaskFooter";
import type { TransferTask } from "./useTransferTask";

interface BackupPreviewProps {
  picked: PickedBackup;
  /** False on a fresh install, which has nothing to lose. */
  replaces: boolean;
  task: TransferTask;
  onBack: () => void;
  onRestore: () => void;
}

export function BackupPreview({
  picked,
  replaces,
  task,
  onBack,
  onRestore,
}: BackupPreviewProps): ReactElement {
  const { t } = useTranslation("yourData");
  const format = useFormat();
  const { backup, held, lost } = picked;

  function getLabel(holding: Holding): string {
    return holding === "workouts" ? t("workouts") : t(`restore.${holding}`);
  }

  const losses = HOLDINGS.filter((holding) => lost[holding] > 0)
    .map((holding) => `${getLabel(holding)} · ${format.number(lost[holding])}`)
    .join("\n");

  return (
    <Screen
      title={t("restore.backupFrom", {
        // No-break spaces keep the date on one line.
        day: format.day(localDayAt(backup.createdAt)).replaceAll(" ", "\u00A0"),
      })}
      subtitle={replaces ? t("restore.replaces") : undefined}
      back={{ onPress: onBack }}
      footer={
        <TaskFooter
          task={task}
          label={t("restore.action")}
          onPress={onRestore}
        />
      }
    >
      {losses ? (
        <Banner
          testID="backup-losses"
          tone="danger"
          icon={TriangleAlert}
          title={t("restore.lost")}
          message={losses}
        />
      ) : null}
      <FileSummary
        fileName={picked.fileName}
        days={picked.days}
        setCount={picked.setCount}
        exerciseCount={picked.exerciseCount}
      />
      <Group>
        {HOLDINGS.filter((holding) => holding !== "workouts").map((holding) => (
          <Row
            key={holding}
            label={getLabel(holding)}
            value={format.number(held[holding])}
          />
        ))}
      </Group>
    </Screen>
  );
}
