import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import Database from "lucide-react-native/icons/database";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Icon, Logo, Screen, Text } from "../components";
import { space } from "../theme";

const ICONS = { unopened: Database, newer: CircleArrowUp, crashed: LifeBuoy };

interface ErrorScreenProps {
  kind: keyof typeof ICONS;
  error?: unknown;
  onRetry: () => void;
}

/** Stands in for the whole app when it cannot go on. It never resets anything. */
export function ErrorScreen({
  kind,
  error,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <Screen
      back={false}
      footer={<Button label={t(`${kind}.action`)} onPress={onRetry} />}
    >
      <Logo withName />
      <View style={styles.body}>
        <Icon icon={ICONS[kind]} size={36} />
        <Text role="heading" variant="headlineSmall">
          {t(`${kind}.title`)}
        </Text>
        <Text tone="muted">{t(`${kind}.message`)}</Text>
      </View>
      {error instanceof Error && (
        <Text selectable variant="caption" tone="muted" numberOfLines={3}>
          {t("detail", { detail: error.message })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", gap: space.lg },
});
