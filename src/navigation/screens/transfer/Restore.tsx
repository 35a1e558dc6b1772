import { useNavigation } from "@react-navigation/native";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import FolderOpen from "lucide-react-native/icons/folder-open";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Group,
  Row,
  Screen,
  useConfirm,
  useToast,
} from "../../../components";
import { getTranslator } from "../../../i18n";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { selectIsOnboarded } from "../../../store/profile/selectors";
import {
  pickBackup,
  restore,
  type PickedBackup,
} from "../../../store/transfer/thunks";
import { selectHasActiveWorkout } from "../../../store/workout/selectors";
import { BackupPreview } from "./BackupPreview";
import { TaskFooter } from "./TaskFooter";
import { useTransferTask } from "./useTransferTask";
import { Working } from "./Working";

export function Restore(): ReactElement {
  const { t } = useTranslation(["yourData", "fileErrors"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const task = useTransferTask();
  const isTraining = useAppSelector(selectHasActiveWorkout);
  const replaces = useAppSelector(selectIsOnboarded);
  const [picked, setPicked] = useState<PickedBackup | null>(null);

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t("restore.confirmTitle"),
      message: `${t("restore.replaces")} ${t("restore.final")}`,
      confirmLabel: t("restore.action"),
      destructive: true,
    });
  }

  function runRestore({ backup }: PickedBackup): void {
    task.run(async (onProgress) => {
      if (replaces && !(await confirmReplacement())) return;
      const language = await dispatch(restore(backup, onProgress));
      toast(getTranslator(language, "yourData")("restore.done"));
      // From onboarding, the navigator moves on by itself once there is a profile.
      if (replaces) navigation.reset({ routes: [{ name: "Tabs" }] });
    });
  }

  if (task.progress !== null) {
    return (
      <Working title={t(picked ? "restore.working" : "reading")} task={task} />
    );
  }
  if (picked) {
    return (
      <BackupPreview
        picked={picked}
        replaces={replaces}
        task={task}
        onBack={() => setPicked(null)}
        onRestore={() => runRestore(picked)}
      />
    );
  }
  return (
    <Screen
      title={t("restore.title")}
      subtitle={t("restore.intro")}
      footer={
        <TaskFooter
          task={task}
          label={t("chooseFile")}
          disabled={isTraining}
          onPress={() =>
            task.run((onProgress) =>
              dispatch(pickBackup(onProgress)).then(setPicked),
            )
          }
        />
      }
    >
      {isTraining && (
        <Banner
          tone="record"
          icon={Dumbbell}
          message={t("fileErrors:workoutRunning")}
        />
      )}
      <Group>
        <Row
          icon={FolderOpen}
          label={t("restore.choose")}
          hint={t("restore.chooseHint")}
        />
        <Row
          icon={ListChecks}
          label={t("restore.review")}
          hint={t("restore.reviewHint")}
        />
        <Row
          icon={Dumbbell}
          label={t("restore.carryOn")}
          hint={t("restore.carryOnHint")}
        />
      </Group>
    </Screen>
  );
}
