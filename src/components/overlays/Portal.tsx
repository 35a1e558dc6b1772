import {
  NavigationContext,
  NavigationRouteContext,
} from "@react-navigation/native";
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  type Dispatch,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { duration } from "../../theme";

interface Layer {
  id: number;
  content: ReactNode;
  isOpen: boolean;
}

type LayerAction =
  | { type: "render"; id: number; content: ReactNode }
  | { type: "close" | "remove"; id: number };

function reduceLayers(layers: Layer[], action: LayerAction): Layer[] {
  const { id } = action;
  switch (action.type) {
    case "render": {
      const rendered = { id, content: action.content, isOpen: true };
      return layers.some((layer) => layer.id === id)
        ? layers.map((layer) => (layer.id === id ? rendered : layer))
        : [...layers, rendered];
    }
    case "close":
      return layers.map((layer) =>
        layer.id === id ? { ...layer, isOpen: false } : layer,
      );
    case "remove":
      return layers.filter((layer) => layer.id !== id);
  }
}

let layerCount = 0;

function createLayerId(): number {
  return ++layerCount;
}

const DispatchContext = createContext<Dispatch<LayerAction> | null>(null);
const IsOpenContext = createContext(true);

/** False while a portal's content plays its exit animation, which has `duration.exit`. */
export function useIsPortalOpen(): boolean {
  return use(IsOpenContext);
}

function useLayerDispatch(): Dispatch<LayerAction> {
  const dispatch = use(DispatchContext);
  if (!dispatch) throw new Error("PortalHost is missing.");
  return dispatch;
}

/**
 * Renders its children over the screens. After it unmounts they stay for their exit animation,
 * with their last props. They get the navigation context, and no other from below `PortalHost`.
 */
export function Portal({ children }: { children: ReactNode }): null {
  const dispatch = useLayerDispatch();
  const isParentOpen = useIsPortalOpen();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const idRef = useRef(0);

  useLayoutEffect(() => {
    if (!isParentOpen) return;
    const id = createLayerId();
    idRef.current = id;
    // The keyboard belongs to a field that is being covered or closed.
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      dispatch({ type: "close", id });
    };
  }, [dispatch, isParentOpen]);

  useLayoutEffect(() => {
    if (!isParentOpen) return;
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    dispatch({ type: "render", id: idRef.current, content });
  }, [children, dispatch, isParentOpen, navigation, route]);

  return null;
}

function LayerView({
  id,
  content,
  isOpen,
  isTop,
}: Layer & { isTop: boolean }): ReactElement {
  const dispatch = useLayerDispatch();
  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(
      () => dispatch({ type: "remove", id }),
      duration.exit,
    );
    return () => clearTimeout(timer);
  }, [dispatch, id, isOpen]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closing]}
    >
      <IsOpenContext value={isOpen}>{content}</IsOpenContext>
    </View>
  );
}

/** Screen readers reach only the topmost open layer, or `children` if there is none. */
export function PortalHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [layers, dispatch] = useReducer(reduceLayers, []);
  const topLayer = layers.findLast((layer) => layer.isOpen);
  return (
    <DispatchContext value={dispatch}>
      <View
        collapsable={false}
        aria-hidden={Boolean(topLayer)}
        style={styles.fill}
      >
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView key={layer.id} {...layer} isTop={layer === topLayer} />
      ))}
    </DispatchContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { overflow: "hidden" },
  closing: { pointerEvents: "box-only" },
});
