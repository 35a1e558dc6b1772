import { useRef, useState, type ReactElement } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { useTapGuard, type Rectangle } from "../hooks/useTapGuard";
import { opacity, size, useTheme } from "../theme";

const HAS_RIPPLE = Platform.OS === "android";
/** How far from the first tap a second one is assumed to land, in points. */
const GUARD_RADIUS = 44;

export interface TouchableProps extends Omit<PressableProps, "style"> {
  /** Accepts taps in quick succession. Only for a control that stays where it is, such as a stepper's. */
  isRepeatable?: boolean;
  /** Blocks a second tap on this control, but none on its neighbors. Only for a control that moves nothing near it. */
  guardsOnlyItself?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, pressed feedback and the tap guard. */
export function Touchable({
  isRepeatable,
  guardsOnlyItself,
  disabled,
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const tapGuard = useTapGuard();
  const viewRef = useRef<View>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isDisabled = disabled || isBusy;

  function getGuardArea({ pageX, pageY }: NativeTouchEvent): Rectangle {
    if (guardsOnlyItself && viewRef.current) {
      const { left, top, width, height } =
        viewRef.current.getBoundingClientRect();
      return { left, top, width, height };
    }
    return {
      left: pageX - GUARD_RADIUS,
      top: pageY - GUARD_RADIUS,
      width: 2 * GUARD_RADIUS,
      height: 2 * GUARD_RADIUS,
    };
  }

  function handlePress(event: GestureResponderEvent): void {
    // A press by keyboard or TalkBack has no position.
    const touch = event?.nativeEvent.pageX ? event.nativeEvent : null;
    // While JavaScript is busy, a phone hit-tests a second tap before the guard's view is mounted.
    if (touch && tapGuard.isBlocked(touch)) return;
    if (!isRepeatable)
      tapGuard.guardTap({ area: touch && getGuardArea(touch), setIsBusy });
    onPress?.(event);
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={isDisabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        HAS_RIPPLE && styles.rippleBounds,
        style,
        pressed && !HAS_RIPPLE && styles.pressed,
        isDisabled && styles.disabled,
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
