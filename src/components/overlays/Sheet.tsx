import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetScrollableCreator,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useConfirm } from "../../hooks/useConfirm";
import { ScrollContainerContext } from "../../hooks/useScrollable";
import { useViewLength } from "../../hooks/useViewLength";
import { duration, radius, space, useTheme } from "../../theme";
import { ModalFrame } from "./ModalFrame";
import { Portal, useIsPortalOpen } from "./Portal";
import { SheetHeader } from "./SheetHeader";

const ENTER = { duration: duration.enter, easing: Easing.out(Easing.cubic) };
const EXIT = { duration: duration.exit, easing: Easing.out(Easing.quad) };
/** A drag must be vertical, so that sliders and rows of chips keep their own. */
const DRAG_SLOP: [number, number] = [-10, 10];

export interface SheetProps {
  /** Its children are mounted only while it shows. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** Must unmount the sheet or turn `visible` off. */
  onClose: () => void;
  /** Makes it ask before it closes. */
  unsaved?: boolean;
  /** Gives it the full height and no scrolling, for a child that is a `List`. */
  tall?: boolean;
  /** Turn it off to let the children reach the edges. */
  padded?: boolean;
  /** Turn it off for a child that needs vertical drags. */
  isDraggable?: boolean;
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** Slides in when it mounts and out when it unmounts. The latest sheet lies on top. */
export function Sheet({ visible = true, ...rest }: SheetProps): ReactNode {
  return (
    visible && (
      <Portal>
        <SheetLayer {...rest} />
      </Portal>
    )
  );
}

function SheetLayer({
  title,
  subtitle,
  onClose,
  unsaved,
  tall,
  padded = true,
  isDraggable = true,
  footer,
  testID,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const isOpen = useIsPortalOpen();
  const sheetRef = useRef<BottomSheet>(null);
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const snapIndex = useSharedValue(-1);
  const progress = useDerivedValue(() => snapIndex.get() + 1);

  // The library's dynamic sizing would measure only the scroll view, without the header and footer.
  const [headerHeight, headerProps] = useViewLength("height");
  const [contentHeight, contentProps] = useViewLength("height");
  const [footerHeight, footerProps] = useViewLength("height");
  const [frameHeight, frameProps] = useViewLength("height");
  // The extra point covers the rounding of the three heights.
  const fittedHeight = headerHeight + contentHeight + footerHeight + 1;
  // When the keyboard shrinks the frame, the library ignores a move to position 0.
  const maxHeight = Math.max(1, frameHeight - 1);
  const height = tall ? "100%" : Math.min(fittedHeight, maxHeight);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose(EXIT);
  }, [isOpen]);

  async function requestClose(): Promise<void> {
    if (!isOpen) return;
    const canClose =
      !unsaved ||
      (await confirm({
        title: t("unsaved.title"),
        confirmLabel: t("discard"),
        cancelLabel: t("unsaved.keepEditing"),
        destructive: true,
      }));
    if (canClose) onClose();
    else sheetRef.current?.expand();
  }

  const dismiss = (): void => void requestClose();
  const contentStyle = [styles.content, padded && styles.gutters];
  return (
    <ModalFrame label={title} progress={progress} onDismiss={dismiss}>
      <View {...frameProps} style={styles.frame} />
      <BottomSheet
        ref={sheetRef}
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        // Otherwise the library pads the sheet for an overdrag, and it overflows its container.
        overDragResistanceFactor={0}
        enableContentPanningGesture={isDraggable}
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        animatedIndex={snapIndex}
        animationConfigs={ENTER}
        handleComponent={null}
        backgroundComponent={null}
        // By default the whole sheet is one accessibility element, with an English label.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={dismiss}
        style={[styles.sheet, { backgroundColor: colors.card }]}
      >
        <View testID={testID} style={styles.fill}>
          <View {...headerProps}>
            <SheetHeader title={title} subtitle={subtitle} onClose={dismiss} />
          </View>
          {tall ? (
            <ScrollContainerContext
              value={{ props: { renderScrollComponent } }}
            >
              <View style={[contentStyle, styles.fill]}>{children}</View>
            </ScrollContainerContext>
          ) : (
            <BottomSheetScrollView
              testID="modal-content"
              keyboardShouldPersistTaps="handled"
            >
              <View {...contentProps} style={[contentStyle, styles.scrolled]}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
          <View {...footerProps} style={{ paddingBottom: insets.bottom }}>
            {footer ? (
              <View style={[styles.gutters, styles.footer]}>{footer}</View>
            ) : null}
          </View>
        </View>
      </BottomSheet>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, pointerEvents: "none" },
  sheet: {
    borderTopLeftRadius: radius.listCard,
    borderTopRightRadius: radius.listCard,
  },
  gutters: { paddingHorizontal: space.gutter },
  content: { gap: space.md },
  scrolled: { paddingBottom: space.gutter },
  footer: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.md },
});
