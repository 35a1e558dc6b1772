import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../hooks/useServices";
import { space, useTheme } from "../theme";
import { Divider } from "./Divider";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface RowBasics extends Pick<TouchableProps, "disabled" | "testID"> {
  label: string;
  hint?: string;
  icon?: IconShape;
}

interface RowProps
  extends RowBasics, Pick<TouchableProps, "role" | "aria-checked"> {
  value?: string;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  /** Centred and red. It belongs alone in its group. */
  destructive?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  hint,
  icon,
  value,
  trailing,
  destructive,
  onPress,
  ...rest
}: RowProps): ReactElement {
  const tone = destructive ? "danger" : "ink";
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={[styles.line, destructive && styles.centred]}>
          <Text
            variant="row"
            tone={tone}
            align={destructive ? "center" : undefined}
          >
            {label}
          </Text>
          {value ? <Text tone="muted">{value}</Text> : null}
        </View>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && !destructive && (
          <Icon icon={ChevronRight} tone="faint" size={18} />
        ))}
    </>
  );
  return (
    <View>
      <Divider inset={space.lg} />
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View testID={rest.testID} style={styles.row}>
          {content}
        </View>
      )}
    </View>
  );
}

interface TickRowProps extends RowBasics {
  selected: boolean;
  onPress: () => void;
}

export function TickRow({ selected, ...rest }: TickRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={selected}
      trailing={selected && <Icon icon={Check} bold />}
      {...rest}
    />
  );
}

interface SwitchRowProps extends RowBasics {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the system's control in it takes no touches and is hidden from screen readers. */
export function SwitchRow({
  value,
  onChange,
  ...rest
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { Switch } = useServices().systemUi;
  const toggle = (
    <View aria-hidden style={styles.switch}>
      <Switch
        value={value}
        disabled={Boolean(rest.disabled)}
        trackColor={{ false: colors.track, true: colors.live }}
        thumbColor={colors.thumb}
      />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: space.xxs, paddingVertical: space.sm },
  // A value that does not fit beside its label drops below it.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  centred: { justifyContent: "center" },
  switch: { pointerEvents: "none" },
});
