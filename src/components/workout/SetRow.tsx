import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { radius, space, stroke, useTheme } from "../../theme";
import type { LoggedSet } from "../../training/types";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface SetRowProps {
  set: Pick<
    LoggedSet,
    "setNo" | "reps" | "weightKg" | "type" | "source" | "note"
  >;
  isRecord?: boolean;
  onPress: () => void;
}

export function SetRow({ set, isRecord, onPress }: SetRowProps): ReactElement {
  const { t } = useTranslation("sets");
  const { colors } = useTheme();
  const format = useFormat();
  const details = [
    set.type === "warmup" && t("warmup"),
    t(`source.${set.source}`),
    set.note,
  ];
  return (
    <Touchable
      testID="set-row"
      onPress={onPress}
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.border },
        isRecord && { borderColor: colors.record, borderWidth: stroke.outline },
      ]}
    >
      <Text variant="captionStrong" tone="muted" tabular style={styles.number}>
        {set.setNo}
      </Text>
      <View style={styles.words}>
        <Text variant="label">{format.set(set)}</Text>
        <Text variant="caption" tone="muted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      {isRecord && (
        <Badge
          label={t("record")}
          tone="record"
          icon={Star}
          style={styles.badge}
        />
      )}
      <Icon icon={Pencil} tone="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: stroke.hairline,
  },
  number: { minWidth: 14 },
  words: { flex: 1 },
  badge: { alignSelf: "center" },
});
