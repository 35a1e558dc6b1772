import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, useTheme } from "../../theme";
import { Button } from "../Button";
import { Text } from "../Text";
import type { ToastOptions } from "./context";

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
  return (
    <View style={[styles.place, { top: insets.top + TOP }]}>
      <View
        role="alert"
        testID="toast"
        style={[styles.toast, { backgroundColor: colors.ink }]}
      >
        <View style={styles.message}>
          <Text variant="bodySmall" tone="onInk">
            {message}
          </Text>
        </View>
        {onUndo && (
          <Button
            label={t("undo")}
            size="small"
            onPress={() => {
              onClose();
              onUndo();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: size.content,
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
