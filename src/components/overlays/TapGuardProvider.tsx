import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TapGuardContext } from "../../hooks/useTapGuard";
import { createTapGuard, type TapGuardState } from "./tapGuard";

/**
 * After a tap, covers its position with a transparent view, so that a second
 * tap neither repeats it nor acts on what it revealed. Taps elsewhere are not delayed.
 */
export function TapGuardProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [state, setState] = useState<TapGuardState | null>(null);
  const [tapGuard] = useState(() => createTapGuard(setState));

  // The timer starts after the render, so a slow screen does not shorten the guard.
  useEffect(() => {
    if (!state) return;
    const timer = setTimeout(
      () => tapGuard.expireState(state),
      state.durationMs,
    );
    return () => clearTimeout(timer);
  }, [state, tapGuard]);

  const area = state?.tap.area;
  return (
    <TapGuardContext value={tapGuard}>
      {children}
      {area && (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
          <View
            testID="tap-guard"
            collapsable={false}
            style={
              area === "screen" ? StyleSheet.absoluteFill : [styles.area, area]
            }
          />
        </View>
      )}
    </TapGuardContext>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "box-none" },
  area: { position: "absolute" },
});
