import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useTapGuard } from "../../hooks/useTapGuard";
import { size, space, useTheme } from "../../theme";

interface ModalFrameProps {
  label: string;
  /** From 0 when closed to 1 when open. The backdrop fades with it. */
  progress: DerivedValue<number>;
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The dimmed, keyboard-aware container of sheets and dialogs. */
export function ModalFrame({
  label,
  progress,
  onDismiss,
  children,
}: ModalFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tapGuard = useTapGuard();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useAnnouncement(label);
  useAndroidBackButton(() => {
    onDismiss();
    return true;
  });

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={label}
      behavior="padding"
      onAccessibilityEscape={onDismiss}
      style={[styles.fill, { paddingTop: insets.top + space.xl }]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim },
          fade,
        ]}
      />
      <Pressable
        role="button"
        aria-label={t("dismiss")}
        testID="backdrop"
        onPress={() => {
          tapGuard.blockScreen();
          onDismiss();
        }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: size.content,
    pointerEvents: "box-none",
  },
});
