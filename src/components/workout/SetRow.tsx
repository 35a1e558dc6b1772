import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { space, stroke, useTheme } from "../../theme";
import type { Lift, LoggedSet } from "../../training/types";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface SetRowProps {
  set: Lift & Pick<LoggedSet, "setNo" | "type" | "source" | "note">;
  isRecord?: boolean;
  onPress: () => void;
}

/** One set, as a single line inside its exercise's card. */
export function SetRow({ set, isRecord, onPress }: SetRowProps): ReactElement {
  const { t } = useTranslation("sets");
  const { colors } = useTheme();
  const format = useFormat();
  return (
    <Touchable
      testID="set-row"
      onPress={onPress}
      style={[styles.row, { borderTopColor: colors.divider }]}
    >
      <Text
        variant="captionStrong"
        tone="muted"
        tabular
        style={styles.setNumber}
      >
        {set.setNo}
      </Text>
      <View style={styles.content}>
        <View style={styles.values}>
          <Text variant="labelSmall">{format.set(set)}</Text>
          {isRecord && <Badge label={t("record")} tone="record" icon={Star} />}
          {set.type === "warmup" && <Badge label={t("warmup")} />}
        </View>
        {set.note !== "" && (
          <Text variant="caption" tone="muted">
            {set.note}
          </Text>
        )}
      </View>
      <Text variant="caption" tone="muted">
        {t(`source.${set.source}`)}
      </Text>
      <Icon icon={Pencil} tone="faint" size={16} />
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
    borderTopWidth: stroke.hairline,
  },
  setNumber: { minWidth: 14 },
  content: { flex: 1 },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
  },
});
