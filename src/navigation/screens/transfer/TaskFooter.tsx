import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, type ButtonProps } from "../../../components";
import type { TransferTask } from "./useTransferTask";

interface TaskFooterProps extends ButtonProps {
  task: TransferTask;
}

/** The main button, with the reason just above it if its last try failed. */
export function TaskFooter({ task, ...button }: TaskFooterProps): ReactElement {
  const { t } = useTranslation("yourData");
  return (
    <>
      {task.failure ? (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t("fileRefused")}
          message={task.failure}
        />
      ) : null}
      <Button busy={task.busy} {...button} />
    </>
  );
}
