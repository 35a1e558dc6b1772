import type { ReactElement } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTapGuard } from "../hooks/useTapGuard";
import { opacity, size, useTheme } from "../theme";

const HAS_RIPPLE = Platform.OS === "android";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Accepts taps in quick succession. Only for a control that stays where it is, such as a stepper's. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, pressed feedback and the tap guard. */
export function Touchable({
  isRepeatable,
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const tapGuard = useTapGuard();

  function handlePress(event: GestureResponderEvent): void {
    // A press by keyboard or TalkBack has no position.
    if (!isRepeatable && event?.nativeEvent.pageX)
      tapGuard?.blockAround(event.nativeEvent);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        HAS_RIPPLE && styles.rippleBounds,
        style,
        pressed && !HAS_RIPPLE && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  rippleBounds: { overflow: "hidden" },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
