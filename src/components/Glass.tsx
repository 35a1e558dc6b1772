import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

interface GlassProps {
  borderRadius: number;
  tintColor?: string;
}

/** Fills its parent with Liquid Glass, from iOS 26 on. Elsewhere the parent's own fill shows. */
export function Glass({ borderRadius, tintColor }: GlassProps): ReactNode {
  return (
    isLiquidGlassAvailable() && (
      <GlassView
        tintColor={tintColor}
        style={[StyleSheet.absoluteFill, styles.glass, { borderRadius }]}
      />
    )
  );
}

const styles = StyleSheet.create({ glass: { pointerEvents: "none" } });
