import {
  createContext,
  use,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

const IsInsideModalContext = createContext(false);

interface ModalHostProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * A transparent modal that is safe to nest. On iOS, unmounting a `Modal` that
 * presents another dismisses only the child view controller, and the empty
 * parent blocks all touches. `FullWindowOverlay` has no view controller. It
 * also covers system UI, so a nested modal must not open a share sheet or picker.
 */
export function ModalHost({
  label,
  onRequestClose,
  children,
}: ModalHostProps): ReactElement {
  const usesOverlay = use(IsInsideModalContext) && Platform.OS === "ios";
  // The overlay does not take the focus, so an open keyboard would cover it.
  useLayoutEffect(() => {
    if (usesOverlay) Keyboard.dismiss();
  }, [usesOverlay]);

  if (usesOverlay) return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
