import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import PenLine from "lucide-react-native/icons/pen-line";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Group,
  Icon,
  Logo,
  Row,
  Screen,
  Text,
} from "../../../components";
import { space } from "../../../theme";
import { ErrorLogGroup } from "./ErrorLogGroup";

const NOTES = [
  { topic: "safety", icon: ShieldCheck },
  { topic: "privacy", icon: LockKeyhole },
  { topic: "content", icon: PenLine },
] as const;

export function About(): ReactElement {
  const { t } = useTranslation("about");
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.masthead}>
        <Logo size={48} withName />
        <Text variant="caption" tone="muted">
          {t("version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      {NOTES.map(({ topic, icon }) => (
        <Card key={topic} style={styles.note}>
          <View style={styles.heading}>
            <Icon icon={icon} />
            <Text role="heading" variant="label" style={styles.title}>
              {t(`${topic}Title`)}
            </Text>
          </View>
          <Text variant="bodySmall" tone="muted">
            {t(topic)}
          </Text>
        </Card>
      ))}
      <Group>
        <Row
          label={t("licences")}
          icon={ScrollText}
          onPress={() => navigation.navigate("Licences")}
        />
      </Group>
      <ErrorLogGroup />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: "center", gap: space.sm, paddingBottom: space.sm },
  note: { gap: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
