import Bluetooth from "lucide-react-native/icons/bluetooth";
import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ExerciseMetadata } from "../../catalog/types";
import { useFormat } from "../../hooks/useFormat";
import { space, stroke, useTheme } from "../../theme";
import { getEffort } from "../../training/progression/effort";
import type { LoggedSet, SetResult } from "../../training/types";
import { Badge } from "../Badge";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface SetRowProps {
  set: SetResult &
    Pick<LoggedSet, "setNo" | "kind" | "rpe" | "source" | "note">;
  exercise: Pick<ExerciseMetadata, "loadType">;
  isRecord?: boolean;
  onPress: () => void;
}

/** One set, as a single line inside its exercise's card. */
export function SetRow({
  set,
  exercise,
  isRecord,
  onPress,
}: SetRowProps): ReactElement {
  const { t } = useTranslation("sets");
  const { colors } = useTheme();
  const format = useFormat();
  const effort = getEffort(set.rpe);
  const caption = [
    effort && t(`effort.${effort}`),
    set.rpe && `RPE ${format.number(set.rpe, 1)}`,
    set.note,
  ]
    .filter(Boolean)
    .join(" · ");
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
          <Text variant="labelSmall">{format.set(set, exercise.loadType)}</Text>
          {isRecord && <Badge label={t("record")} tone="record" icon={Star} />}
          {set.kind !== "working" && <Badge label={t(`kind.${set.kind}`)} />}
          {set.source !== "manual" && (
            <Badge label={t(`source.${set.source}`)} icon={Bluetooth} />
          )}
        </View>
        {caption !== "" && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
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
