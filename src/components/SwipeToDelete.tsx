import Trash2 from "lucide-react-native/icons/trash-2";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { useServices } from "../hooks/useServices";
import { useTapGuard } from "../hooks/useTapGuard";
import { size, space, useTheme } from "../theme";
import { Icon } from "./Icon";

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  /** Should offer Undo. If the row is still mounted when its promise settles, it slides back. */
  onDelete: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Deletes a row on a swipe to the left. Screen readers cannot swipe, so its editor also needs a button. */
export function SwipeToDelete({
  onDelete,
  style,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const tapGuard = useTapGuard();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const deletionRef = useRef<unknown>(null);

  function deleteRow(): void {
    haptics.tick();
    tapGuard.blockScreen();
    deletionRef.current = onDelete();
  }

  async function closeAfterDeletion(): Promise<void> {
    await deletionRef.current;
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipe-to-delete"
      rightThreshold={DELETE_DISTANCE}
      // A swipe to the right stays the system's back gesture.
      dragOffsetFromLeftEdge={size.content}
      overshootRight={false}
      onSwipeableWillOpen={deleteRow}
      onSwipeableOpen={() => void closeAfterDeletion()}
      containerStyle={style}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View
          style={[styles.action, style, { backgroundColor: colors.danger }]}
        >
          <Icon icon={Trash2} tone="onDanger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    // Keeps the red from showing through the row's antialiased edges.
    margin: 1,
    paddingRight: space.xl,
  },
});
