import { useLayoutEffect, useRef, useState, type Ref } from "react";
import type { LayoutChangeEvent, View } from "react-native";

interface MeasuredViewProps {
  ref: Ref<View>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Returns a view's width or height, and the props that measure it. The length is
 * 0 in the first render, and is set before that render is painted.
 */
export function useViewLength(
  dimension: "width" | "height",
): [length: number, viewProps: MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [length, setLength] = useState(0);

  useLayoutEffect(() => {
    setLength(Math.round(ref.current?.getBoundingClientRect()[dimension] ?? 0));
  }, [dimension]);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const newLength = Math.round(nativeEvent.layout[dimension]);
    // A view on a covered screen can report 0, which must not unmount its content.
    if (newLength > 0) setLength(newLength);
  }

  return [length, { ref, onLayout }];
}
