import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { LIMITED_FONT_SCALE } from "../theme";
import { Text } from "./Text";
import { UnitSuffix } from "./UnitSuffix";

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
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        align={align}
      >
        {label}
      </Text>
      <Text variant="stat" align={align}>
        {value}
        {unit ? (
          <UnitSuffix unit={unit} variant="caption" tone="muted" />
        ) : null}
      </Text>
    </View>
  );
}
