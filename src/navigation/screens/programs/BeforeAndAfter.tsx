import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge, Icon, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";

function getSign(gain: number): string {
  if (gain === 0) return "";
  return gain > 0 ? "+" : "−";
}

interface BeforeAndAfterProps {
  name: string;
  before: string;
  after: string;
  /** The change as a fraction, if the two compare. */
  gain: number | null;
}

export function BeforeAndAfter({
  name,
  before,
  after,
  gain,
}: BeforeAndAfterProps): ReactElement {
  const format = useFormat();
  return (
    <View testID="before-and-after" style={styles.row}>
      <View style={styles.words}>
        <Text variant="labelSmall">{name}</Text>
        <View style={styles.values}>
          <Text variant="bodySmall" tone="muted">
            {before}
          </Text>
          <Icon icon={ArrowRight} tone="muted" size={15} />
          <Text variant="label">{after}</Text>
        </View>
      </View>
      {gain !== null && (
        <Badge
          tone={gain > 0 ? "live" : "ink"}
          label={`${getSign(gain)}${format.percent(Math.abs(gain))}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
  values: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
});
