import {
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useServices } from "../../hooks/useServices";
import { ConfirmDialog } from "./ConfirmDialog";
import {
  OverlaysContext,
  TopLayerContext,
  type Overlays,
  type Question,
} from "./context";
import { Toast, type ToastProps } from "./Toast";

const TOAST_MS = 5000;

interface OpenQuestion extends Question {
  resolve: (agreed: boolean) => void;
}

/**
 * iOS presents a modal only from the topmost one, and a modal covers all else.
 * So questions and toasts are drawn inside whichever modal is on top.
 */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = useServices();
  const [layers, setLayers] = useState<string[]>([]);
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const [toast, setToast] = useState<ToastProps | null>(null);

  const overlays = useMemo<Overlays>(
    () => ({
      confirm: (asked) =>
        new Promise((resolve) => setQuestion({ ...asked, resolve })),
      toast: (message, options) =>
        setToast({ message, ...options, onClose: () => setToast(null) }),
      addLayer: (id) => {
        setLayers((ids) => [...ids, id]);
        return () => setLayers((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  // A question that another replaces counts as declined.
  useEffect(() => () => question?.resolve(false), [question]);

  useEffect(() => {
    if (!toast) return;
    device.announce(toast.message);
    const timer = setTimeout(toast.onClose, TOAST_MS);
    return () => clearTimeout(timer);
  }, [device, toast]);

  function answer(agreed: boolean): void {
    question?.resolve(agreed);
    setQuestion(null);
  }

  const content = (
    <>
      {toast && <Toast {...toast} />}
      {question && <ConfirmDialog question={question} onAnswer={answer} />}
    </>
  );

  return (
    <OverlaysContext value={overlays}>
      <TopLayerContext value={{ id: layers.at(-1), content }}>
        {children}
        {layers.length === 0 && content}
      </TopLayerContext>
    </OverlaysContext>
  );
}
