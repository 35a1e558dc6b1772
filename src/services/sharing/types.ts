import type { RefObject } from "react";
import type { View } from "react-native";

/** The system's share sheet. Cancelling it is no error. */
export interface Sharing {
  /** May resolve while the sheet is still open. */
  shareText(text: string): Promise<void>;
  /** Shares a picture of a mounted view, which must set `collapsable={false}`. */
  shareImage(view: RefObject<View | null>): Promise<void>;
}
