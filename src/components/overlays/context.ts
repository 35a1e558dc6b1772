import { createContext, use, useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastOptions {
  onUndo?: () => void;
}

export interface Overlays {
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, options?: ToastOptions) => void;
  /** Puts a modal on top of the others, and returns the way to take it off. */
  addLayer: (id: string) => () => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

/** The open question and toast, and the modal that has to draw them. */
export const TopLayerContext = createContext<{
  id?: string;
  content?: ReactNode;
}>({});

export function useOverlays(): Overlays {
  const overlays = use(OverlaysContext);
  if (!overlays) throw new Error("OverlayProvider is missing.");
  return overlays;
}

/** Asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Overlays["confirm"] {
  return useOverlays().confirm;
}

export function useToast(): Overlays["toast"] {
  return useOverlays().toast;
}

/** Awaits a write. If it fails, tells the user and resolves to false. */
export function useAttempt(): (write: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch {
        toast(t("saveFailed"));
        return false;
      }
    },
    [t, toast],
  );
}
