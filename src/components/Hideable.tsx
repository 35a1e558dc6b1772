import {
  createContext,
  use,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

const VisibilityContext = createContext(true);
const VisibilityRefContext = createContext({ current: true });

interface HideableProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Hidden children mount and update in a background render, so showing them takes little React work.
 * Unlike React's `Activity` it does not clean up their effects, which would release a video player.
 */
export function Hideable({
  isVisible,
  style,
  children,
}: HideableProps): ReactElement {
  const isVisibleRef = useRef(isVisible);
  useLayoutEffect(() => {
    isVisibleRef.current = isVisible;
  }, [isVisible]);

  const content = (
    <VisibilityContext value={isVisible}>{children}</VisibilityContext>
  );
  const deferredContent = useDeferredValue<ReactNode>(content, null);
  return (
    // Android would flatten the visible view, and reattach its children at each change.
    <View collapsable={false} style={[style, !isVisible && styles.hidden]}>
      <VisibilityRefContext value={isVisibleRef}>
        {isVisible ? content : deferredContent}
      </VisibilityRefContext>
    </View>
  );
}

/** Returns false inside a hidden `Hideable`, from its background render on. */
export function useIsVisible(): boolean {
  return use(VisibilityContext);
}

/** Like `useIsVisible`, for event handlers. It changes at once and causes no render. */
export function useIsVisibleRef(): RefObject<boolean> {
  return use(VisibilityRefContext);
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
