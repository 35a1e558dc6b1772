import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext, useScrollToTop } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import {
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAndroidBackButton } from "../hooks/useAndroidBackButton";
import {
  ScrollContainerContext,
  type Scrollable,
} from "../hooks/useScrollable";
import { size, space, useTheme } from "../theme";
import { IconButton, type IconButtonProps } from "./IconButton";
import { ScreenBar } from "./ScreenBar";
import { ScreenTitle } from "./ScreenTitle";

/** The scroll offset at which a title has left the viewport. */
const TITLE_HEIGHT = 44;

export interface ScreenProps {
  /** Collapses into the bar on scrolling. */
  title?: string;
  /** The collapsed title of a screen that draws its own heading. */
  barTitle?: string;
  overline?: string;
  subtitle?: string;
  /** Hides or overrides the back button. `onPress` also handles Android's system back. */
  back?:
    | false
    | (Partial<Omit<IconButtonProps, "onPress">> & { onPress?: () => void });
  /** Fills the bar between the back circle and the actions. */
  center?: ReactNode;
  actions?: ReactNode;
  /** Turn it off for a screen that holds a `List`, or that must fit. */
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

/** A component, because the hook throws outside a navigator, where the error screens render. */
function ScrollToTopOnTabPress({
  scrollableRef,
}: {
  scrollableRef: RefObject<Scrollable | null>;
}): null {
  useScrollToTop(scrollableRef);
  return null;
}

export function Screen({
  title,
  barTitle,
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
  const largeTitle = isTab ? title : undefined;
  const contentTitle = isTab ? undefined : title;
  const hasBar = hasBack || Boolean(center || actions || largeTitle);
  useAndroidBackButton(() => {
    if (!back || !back.onPress || !navigation?.isFocused()) return false;
    back.onPress();
    return true;
  });

  const [isCollapsed, setIsCollapsed] = useState(false);
  const scrollableRef = useRef<Scrollable>(null);
  const attachScrollable = useCallback((scrollable: Scrollable | null) => {
    scrollableRef.current = scrollable;
    // A list that replaces another starts at the top.
    setIsCollapsed(false);
  }, []);
  const scrollProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsCollapsed(nativeEvent.contentOffset.y > (isTab ? 0 : TITLE_HEIGHT)),
  };

  const layout = [
    styles.column,
    styles.content,
    !hasBar && styles.barless,
    padded && styles.gutters,
  ];
  const content = (
    <>
      {contentTitle ? (
        <View style={!padded && styles.gutters}>
          <ScreenTitle
            title={contentTitle}
            overline={overline}
            subtitle={subtitle}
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
      {isTab && <ScrollToTopOnTabPress scrollableRef={scrollableRef} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {hasBar && (
          <ScreenBar
            isCollapsed={isCollapsed}
            largeTitle={largeTitle}
            compactTitle={barTitle ?? contentTitle}
            leading={
              hasBack && (
                <IconButton
                  icon={ChevronLeft}
                  label={t("back")}
                  onPress={() => navigation?.goBack()}
                  {...back}
                />
              )
            }
            center={center}
            trailing={actions}
          />
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef ?? attachScrollable}
            testID="screen-content"
            {...scrollProps}
            alwaysBounceVertical={isTab}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={[layout, styles.scrolled, contentStyle]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[layout, styles.fill, contentStyle]}>
            <ScrollContainerContext
              value={{ props: scrollProps, ref: attachScrollable }}
            >
              {content}
            </ScrollContainerContext>
          </View>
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
  content: { gap: space.gutter, paddingTop: space.xs },
  barless: { paddingTop: space.lg },
  scrolled: { flexGrow: 1, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
