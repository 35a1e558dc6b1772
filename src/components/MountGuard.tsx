import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** About the time that a person needs to notice a change and hold back a tap. */
const GUARD_MS = 600;

/**
 * Takes no touches just after it mounts. It wraps a control that a timer or a
 * sensor, rather than a tap, puts in another control's position.
 */
export function MountGuard({ style, ...rest }: ViewProps): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      collapsable={false}
      style={[style, isBlocking && styles.blocking]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ blocking: { pointerEvents: "none" } });
