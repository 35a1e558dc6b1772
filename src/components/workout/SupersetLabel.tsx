import Link from "lucide-react-native/icons/link";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

/** Heads the rows of a superset inside a card. */
export function SupersetLabel(): ReactElement {
  const { t } = useTranslation("sets");
  return (
    <View style={styles.label}>
      <Icon icon={Link} size={14} bold />
      <Text variant="overline">{t("superset")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingTop: space.md,
  },
});
