import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label={t("close")}
          variant="soft"
          onPress={onClose}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  titles: { flex: 1 },
});
