import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, ProgressBar, Screen, Text } from "../../../components";
import type { TransferTask } from "./useTransferTask";

interface WorkingProps {
  title: string;
  task: TransferTask;
}

export function Working({ title, task }: WorkingProps): ReactElement {
  const { t } = useTranslation(["yourData", "common"]);
  const navigation = useNavigation();
  // Going back would leave a failure unseen. A finished restore leaves by a reset.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "RESET") navigation.dispatch(action);
  });
  return (
    <Screen
      back={false}
      contentStyle={styles.centred}
      footer={
        <Button
          variant="soft"
          label={t("common:cancel")}
          disabled={task.progress === 1}
          onPress={task.cancel}
        />
      }
    >
      <Text role="heading" variant="headlineSmall" align="center">
        {title}
      </Text>
      <ProgressBar label={title} value={task.progress ?? 0} />
      <Text variant="bodySmall" tone="muted" align="center">
        {t("keepOpen")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: "center" },
});
