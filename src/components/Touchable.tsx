import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { opacity, size } from "../theme";
import { useIsVisibleRef } from "./Hideable";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and pressed feedback. */
export function Touchable({
  style,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const isVisibleRef = useIsVisibleRef();
  return (
    <Pressable
      role="button"
      // On a phone, a touch that began before the control was hidden still ends in a press.
      onPress={(event) => {
        if (isVisibleRef.current) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
