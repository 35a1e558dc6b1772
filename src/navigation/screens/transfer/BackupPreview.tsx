import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Group, Row, Screen } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import type { PickedBackup } from "../../../store/transfer/thunks";
import { toLocalDay } from "../../../training/dates";
import {
  DATA_CATEGORIES,
  type DataCategory,
} from "../../../transfer/backup/compareBackup";
import { preventLineBreaks } from "../../../utils/text";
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

  function getLabel(category: DataCategory): string {
    return category === "workouts" ? t("workouts") : t(`restore.${category}`);
  }

  const losses = DATA_CATEGORIES.filter((category) => lost[category] > 0)
    .map(
      (category) => `${getLabel(category)} · ${format.number(lost[category])}`,
    )
    .join("\n");

  return (
    <Screen
      title={t("restore.backupFrom", {
        day: preventLineBreaks(
          format.day(toLocalDay(backup.document.createdAt)),
        ),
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
        setCount={backup.setCount}
        exerciseCount={backup.exerciseCount}
      />
      <Group>
        {DATA_CATEGORIES.filter((category) => category !== "workouts").map(
          (category) => (
            <Row
              key={category}
              label={getLabel(category)}
              value={format.number(held[category])}
            />
          ),
        )}
      </Group>
    </Screen>
  );
}
