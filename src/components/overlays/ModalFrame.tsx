import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, useTheme } from "../../theme";
import { ModalHost } from "./ModalHost";

interface ModalFrameProps {
  label: string;
  /** Called for a tap outside, Android's back button and Escape. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed, keyboard-aware container of sheets and dialogs. */
export function ModalFrame({
  label,
  onDismiss,
  style,
  children,
}: ModalFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ModalHost label={label} onRequestClose={onDismiss}>
      <GestureHandlerRootView
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.fill, { paddingTop: insets.top + space.xl }, style]}
        >
          <Pressable
            role="button"
            aria-label={t("dismiss")}
            testID="backdrop"
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ModalHost>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
