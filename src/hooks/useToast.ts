import { createContext, use, useEffect, useRef } from "react";

export const TOAST_MS = 5000;

export interface ToastOptions {
  onUndo?: () => void;
}

/** Shows a toast in place of the current one, and returns a function that dismisses it. */
export type ShowToast = (message: string, options?: ToastOptions) => () => void;

export const ToastContext = createContext<ShowToast | null>(null);

function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("ToastProvider is missing.");
  return showToast;
}

export function useToast(): (message: string, options?: ToastOptions) => void {
  return useShowToast();
}

/** For an Undo that restores the caller's own state: the toast closes when the caller unmounts. */
export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const showToast = useShowToast();
  const dismissRef = useRef<() => void>(null);
  useEffect(() => () => dismissRef.current?.(), []);
  return (message, onUndo) => {
    dismissRef.current = showToast(message, { onUndo });
  };
}
