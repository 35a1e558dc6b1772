import type { ReactNode } from "react";
import { DialogBox, type DialogBoxProps } from "./DialogBox";
import { Layer } from "./Layer";

/** For a choice among several actions. A yes or no is `useConfirm`. */
export function Dialog({
  visible = true,
  ...rest
}: DialogBoxProps & { visible?: boolean }): ReactNode {
  return visible && <DialogBox above={<Layer />} {...rest} />;
}
