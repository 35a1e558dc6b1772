import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, Group, Logo, Screen, Text } from "../../components";
import { space } from "../../theme";
import { LanguageRow } from "../screens/settings/LanguageRow";
import type { StepProps } from "./Step";

const SHORT_SCREEN = 720;

export function WelcomeStep({ flow, ...editor }: StepProps): ReactElement {
  const { t } = useTranslation("onboarding");
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / Math.max(1, fontScale) < SHORT_SCREEN;
  return (
    <Screen
      back={false}
      contentStyle={styles.content}
      footer={
        <>
          <Group>
            <LanguageRow {...editor} />
          </Group>
          <Button label={t("welcome.start")} onPress={() => flow.next()} />
          <Button
            variant="plain"
            size="small"
            label={t("welcome.restore")}
            onPress={() => navigation.navigate("Restore")}
          />
        </>
      }
    >
      <Logo size={isShort ? 112 : 168} />
      <View style={styles.words}>
        <Text variant="overline" tone="muted" align="center">
          {t("welcome.overline")}
        </Text>
        <Text
          role="heading"
          variant={isShort ? "headlineSmall" : "headline"}
          align="center"
        >
          {t("welcome.title")}
        </Text>
        <Text tone="muted" align="center">
          {t("welcome.message")}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
  words: { gap: space.md, maxWidth: 340 },
});
