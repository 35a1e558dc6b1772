import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./Text";

interface StatProps extends ViewProps {
  label: string;
  value: string;
  unit?: string;
  align?: "left" | "center";
}

export function Stat({
  label,
  value,
  unit,
  align,
  ...rest
}: StatProps): ReactElement {
  return (
    <View accessible {...rest}>
      <Text variant="caption" tone="muted" align={align}>
        {label}
      </Text>
      <Text variant="stat" align={align}>
        {value}
        {unit ? <Text variant="caption" tone="muted">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}
