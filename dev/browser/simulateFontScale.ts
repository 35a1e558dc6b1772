import { Dimensions } from "react-native";
import { standIns } from "../standIns";

/**
 * Makes `useWindowDimensions()` report `standIns.fontScale`, which
 * react-native-web fixes at 1. Call it before the first render: all listeners
 * share one event object, so this listener must run first.
 */
export function simulateFontScale(): void {
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = standIns.fontScale.get();
  });
  standIns.fontScale.subscribe(() =>
    window.visualViewport?.dispatchEvent(new Event("resize")),
  );
}
