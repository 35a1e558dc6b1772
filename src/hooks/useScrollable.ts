import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type Ref,
  type RefObject,
} from "react";
import type { FlatList, ScrollView, VirtualizedListProps } from "react-native";

export type Scrollable = ScrollView | FlatList;

type ScrollableProps = Pick<
  VirtualizedListProps<unknown>,
  "onScroll" | "scrollEventThrottle" | "renderScrollComponent"
>;

interface ScrollContainer {
  props: ScrollableProps;
  ref?: Ref<Scrollable | null>;
}

export const ScrollContainerContext = createContext<ScrollContainer>({
  props: {},
});

/**
 * Returns the props for the list that fills a `<Screen scroll={false}>` or a `<Sheet tall>`.
 * They let the screen collapse its title and scroll to the top, and the sheet follow a drag.
 */
export function useScrollable<
  List extends Scrollable = FlatList,
>(): ScrollableProps & {
  ref: RefObject<List | null>;
} {
  const container = use(ScrollContainerContext);
  const ref = useRef<List>(null);
  useImperativeHandle<Scrollable | null, List | null>(
    container.ref,
    () => ref.current,
    [],
  );
  return { ...container.props, ref };
}
