import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Logo, ProgressBar, Screen, Text } from "../components";
import { space } from "../theme";

interface UpgradeScreenProps {
  /** From 0 to 1. */
  progress: number;
}

/** Replaces the splash screen while a large database is migrated. */
export function UpgradeScreen({ progress }: UpgradeScreenProps): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <Screen back={false}>
      <Logo withName />
      <View style={styles.body}>
        <Text role="heading" variant="headlineSmall">
          {t("upgrading.title")}
        </Text>
        <ProgressBar label={t("upgrading.title")} value={progress} />
        <Text tone="muted">{t("upgrading.message")}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", gap: space.lg },
});
