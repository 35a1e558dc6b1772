import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { use, type ReactElement, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBackButton } from "../hooks/useAndroidBackButton";
import { size, space, useTheme } from "../theme";
import { IconButton, type IconButtonProps } from "./IconButton";
import { ScreenTitle } from "./ScreenTitle";

export interface ScreenProps {
  title?: string;
  overline?: string;
  subtitle?: string;
  /** Hides or overrides the back button. `onPress` also handles Android's system back. */
  back?:
    | false
    | (Partial<Omit<IconButtonProps, "onPress">> & { onPress?: () => void });
  /** Fills the bar between the back circle and the actions. */
  center?: ReactNode;
  actions?: ReactNode;
  /** Turn it off for a screen that holds its own list, or that must fit. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Turn it off to let the children reach the edges. */
  padded?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  overline,
  subtitle,
  back,
  center,
  actions,
  scroll = true,
  scrollRef,
  padded = true,
  footer,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const hasBack = back !== false && !isTab;
  const hasBar = hasBack || Boolean(center) || Boolean(actions && !title);
  useAndroidBackButton(back ? back.onPress : undefined);

  const layout = [
    styles.column,
    styles.content,
    !hasBar && styles.barless,
    padded && styles.gutters,
  ];
  const content = (
    <>
      {title ? (
        <View style={!padded && styles.gutters}>
          <ScreenTitle
            title={title}
            overline={overline}
            subtitle={subtitle}
            actions={!hasBar && actions}
          />
        </View>
      ) : null}
      {children}
    </>
  );

  return (
    <View
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingTop: insets.top,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {hasBar && (
          <View style={[styles.column, styles.bar]}>
            {hasBack && (
              <IconButton
                icon={ChevronLeft}
                label={t("back")}
                onPress={() => navigation?.goBack()}
                {...back}
              />
            )}
            <View style={styles.fill}>{center}</View>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // Lets a keyboard scroll a screen that holds only text.
            tabIndex={Platform.select({ web: 0 })}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[layout, styles.scrolled, contentStyle]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[layout, styles.fill, contentStyle]}>{content}</View>
        )}
        {footer ? (
          <View style={[styles.column, styles.gutters, styles.footer]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: size.content, alignSelf: "center" },
  gutters: { paddingHorizontal: space.gutter },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  content: { gap: space.gutter, paddingTop: space.xs },
  barless: { paddingTop: space.lg },
  scrolled: { flexGrow: 1, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
