import type { ReactElement } from "react";
import { DialogBox, type DialogBoxProps } from "./DialogBox";
import { Layer } from "./Layer";

/** For a choice among several actions. A yes or no is `useConfirm`. */
export function Dialog(props: DialogBoxProps): ReactElement {
  return <DialogBox above={<Layer />} {...props} />;
}
