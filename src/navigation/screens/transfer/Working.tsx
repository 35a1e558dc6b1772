import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ProgressBar, Screen, Text } from "../../../components";

interface WorkingProps {
  title: string;
  progress: number;
}

export function Working({ title, progress }: WorkingProps): ReactElement {
  const { t } = useTranslation("yourData");
  const navigation = useNavigation();
  // Going back would leave a failure unseen. A finished restore leaves by a reset.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "RESET") navigation.dispatch(action);
  });
  return (
    <Screen back={false} contentStyle={styles.centred}>
      <Text role="heading" variant="headlineSmall" align="center">
        {title}
      </Text>
      <ProgressBar label={title} value={progress} />
      <Text variant="bodySmall" tone="muted" align="center">
        {t("keepOpen")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: "center" },
});
