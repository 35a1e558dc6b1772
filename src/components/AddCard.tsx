import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme";
import { Card } from "./Card";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface AddCardProps {
  label: string;
  icon?: IconShape;
  onPress: () => void;
}

/** The dashed place at the end of a list, where one more can go. */
export function AddCard({
  label,
  icon = Plus,
  onPress,
}: AddCardProps): ReactElement {
  return (
    <Card variant="dashed" onPress={onPress} style={styles.card}>
      <Icon icon={icon} size={18} bold />
      <Text variant="labelSmall" align="center" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
