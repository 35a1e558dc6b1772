import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TapGuardContext, type TapGuard } from "../../hooks/useTapGuard";

/** Longer than Android's double-tap timeout of 300 ms. */
const GUARD_MS = 350;
/** How far from the first tap a second one is assumed to land, in points. */
const GUARD_RADIUS = 44;

/**
 * After a tap, covers its position with a transparent view, so that a second
 * tap cannot act on what the first revealed. Taps elsewhere are not delayed.
 */
export function TapGuardProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [area, setArea] = useState<StyleProp<ViewStyle>>(null);
  const [tapGuard] = useState<TapGuard>(() => ({
    blockAround: ({ pageX, pageY }) =>
      setArea([
        styles.aroundTap,
        { left: pageX - GUARD_RADIUS, top: pageY - GUARD_RADIUS },
      ]),
    blockScreen: () => setArea([StyleSheet.absoluteFill]),
  }));

  // The timer starts after the render, so a slow screen does not shorten the guard.
  useEffect(() => {
    if (!area) return;
    const timer = setTimeout(() => setArea(null), GUARD_MS);
    return () => clearTimeout(timer);
  }, [area]);

  return (
    <TapGuardContext value={tapGuard}>
      {children}
      {area && (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
          <View testID="tap-guard" collapsable={false} style={area} />
        </View>
      )}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "box-none" },
  aroundTap: {
    position: "absolute",
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
  },
});
