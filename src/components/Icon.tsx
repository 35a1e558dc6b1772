import type { ComponentType, ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { getToneColor, useTheme, type Tone } from "../theme";

export interface ShapeProps {
  size: number;
  color: string;
  fill: string;
  strokeWidth: number;
  style?: StyleProp<ViewStyle>;
}

/** Import each from `lucide-react-native/icons/<name>`: the index bundles them all. */
export type IconShape = ComponentType<ShapeProps>;

interface IconProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
  filled?: boolean;
  bold?: boolean;
}

export function Icon({
  icon: Shape,
  size = 20,
  tone = "ink",
  filled,
  bold,
}: IconProps): ReactElement {
  const color = getToneColor(useTheme().colors, tone);
  return (
    <Shape
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : "none"}
      strokeWidth={bold ? 2.4 : 1.8}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
