import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ToastOptions } from "../../hooks/useToast";
import {
  duration,
  LIMITED_FONT_SCALE,
  radius,
  size,
  space,
  useTheme,
} from "../../theme";
import { Button } from "../Button";
import { Text } from "../Text";

/** Below the back circle, where it hides no footer and no keyboard hides it. */
const TOP = 60;

export interface ToastProps extends ToastOptions {
  message: string;
  onClose: () => void;
}

export function Toast({ message, onUndo, onClose }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: duration.exit })),
    [progress],
  );
  const slideIn = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * space.md }],
  }));
  return (
    <Animated.View
      style={[styles.container, { top: insets.top + TOP }, slideIn]}
    >
      <View
        role="alert"
        testID="toast"
        // The ring separates the toast from ink-coloured text behind it.
        style={[
          styles.toast,
          {
            backgroundColor: colors.ink,
            boxShadow: `0 0 0 4px ${colors.page}`,
          },
        ]}
      >
        <View style={styles.message}>
          <Text
            variant="bodySmall"
            tone="onInk"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {message}
          </Text>
        </View>
        {onUndo && (
          <Button
            label={t("undo")}
            size="small"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            onPress={() => {
              onClose();
              onUndo();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: size.content - 2 * space.gutter,
    borderRadius: radius.tray,
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    pointerEvents: "none",
  },
});
