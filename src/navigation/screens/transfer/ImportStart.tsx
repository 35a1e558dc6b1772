import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Group, Row, Screen } from "../../../components";
import { FoundRoutinesRow } from "../routines/FoundRoutinesRow";
import { PastImports } from "./PastImports";
import { TaskFooter } from "./TaskFooter";
import type { TransferTask } from "./useTransferTask";

const OTHER_TRACKERS = ["Strong", "Hevy", "FitNotes", "Fitbod"] as const;

interface ImportStartProps {
  task: TransferTask;
  onChoose: () => void;
}

export function ImportStart({
  task,
  onChoose,
}: ImportStartProps): ReactElement {
  const { t } = useTranslation(["importing", "yourData"]);
  return (
    <Screen
      title={t("yourData:importWorkouts")}
      subtitle={t("intro")}
      footer={
        <TaskFooter
          task={task}
          label={t("yourData:chooseFile")}
          onPress={onChoose}
        />
      }
    >
      <FoundRoutinesRow />
      <PastImports task={task} />
      <Group title={t("where.title")} footnote={t("where.footnote")}>
        {OTHER_TRACKERS.map((tracker) => (
          <Row key={tracker} label={tracker} hint={t(`where.${tracker}`)} />
        ))}
        <Row label={t("spreadsheet")} hint={t("where.Spreadsheet")} />
      </Group>
    </Screen>
  );
}
