import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, useTheme } from "../../theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { useConfirm } from "./context";
import { Layer } from "./Layer";
import { ModalFrame } from "./ModalFrame";
import { useSheetMotion } from "./useSheetMotion";

export interface SheetProps {
  /** Its children are mounted only while it shows. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Makes it ask before it closes. */
  unsaved?: boolean;
  /** Gives it a fixed height and no scrolling, for a child that is a list. */
  tall?: boolean;
  /** Turn it off to let the children reach the edges. */
  padded?: boolean;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** iOS cannot show sibling modals, so a sheet over a sheet must be its child. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactNode {
  return visible && <OpenSheet {...rest} />;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  unsaved,
  tall,
  padded = true,
  footer,
  testID,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();

  function dismiss(): void {
    if (!unsaved) return onClose();
    void confirm({
      title: t("unsaved.title"),
      confirmLabel: t("discard"),
      cancelLabel: t("unsaved.keepEditing"),
      destructive: true,
    }).then((agreed) => agreed && onClose());
  }

  const { slide, drag } = useSheetMotion(dismiss);
  const layout = [styles.content, padded && styles.gutters];

  return (
    <ModalFrame label={title} onDismiss={dismiss} style={styles.frame}>
      <Animated.View
        testID={testID}
        style={[
          styles.sheet,
          tall && styles.fill,
          { backgroundColor: colors.card, paddingBottom: insets.bottom },
          slide,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.gutters}>
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            <View style={styles.header}>
              <View style={styles.fill}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="bodySmall" tone="muted">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon={X}
                label={t("close")}
                variant="soft"
                onPress={dismiss}
              />
            </View>
          </View>
        </GestureDetector>
        {tall ? (
          <View style={[layout, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            alwaysBounceVertical={false}
            contentContainerStyle={[layout, styles.scrolled]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.gutters, styles.footer]}>{footer}</View>
        ) : null}
      </Animated.View>
      <Layer />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  fill: { flex: 1 },
  sheet: {
    width: "100%",
    maxWidth: size.content,
    flexShrink: 1,
    borderTopLeftRadius: radius.listCard,
    borderTopRightRadius: radius.listCard,
  },
  gutters: { paddingHorizontal: space.gutter },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  content: { gap: space.md },
  scrolled: { paddingBottom: space.gutter },
  footer: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
});
