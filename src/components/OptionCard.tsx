import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, stroke, useTheme } from "../theme";
import { Card } from "./Card";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface OptionCardProps {
  label: string;
  hint?: string;
  icon?: IconShape;
  selected: boolean;
  onPress: () => void;
  /** Drawn across the card, under the label and hint. */
  children?: ReactNode;
}

export function OptionCard({
  label,
  hint,
  icon,
  selected,
  children,
  ...rest
}: OptionCardProps): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? "onInk" : "ink";
  return (
    <Card
      role="radio"
      aria-checked={selected}
      variant={selected ? "inverted" : "plain"}
      style={styles.card}
      {...rest}
    >
      <View style={styles.line}>
        {icon && <Icon icon={icon} tone={tone} size={24} />}
        <View style={styles.words}>
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          {hint ? (
            <Text variant="caption" tone={selected ? "mutedOnInk" : "muted"}>
              {hint}
            </Text>
          ) : null}
        </View>
        <View
          style={[
            styles.tick,
            selected
              ? { backgroundColor: colors.onInk }
              : { borderColor: colors.outline, borderWidth: stroke.outline },
          ]}
        >
          {selected && <Icon icon={Check} size={16} bold />}
        </View>
      </View>
      {children}
    </Card>
  );
}

interface OptionListProps {
  /** What a screen reader calls the group. */
  label: string;
  children: ReactNode;
}

export function OptionList({ label, children }: OptionListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  card: {
    justifyContent: "center",
    gap: space.sm,
    minHeight: 72,
    paddingHorizontal: space.gutter,
    paddingVertical: 14,
    borderRadius: radius.listCard,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 14 },
  words: { flex: 1, gap: space.xxs },
  tick: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
