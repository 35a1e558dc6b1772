import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useServices } from "../../hooks/useServices";
import { TOAST_MS, ToastContext, type ShowToast } from "../../hooks/useToast";
import { Toast, type ToastProps } from "./Toast";

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { device } = useServices();
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, options) => {
    const shown: ToastProps = {
      message,
      ...options,
      onClose: () =>
        setToast((current) => (current === shown ? null : current)),
    };
    setToast(shown);
    return shown.onClose;
  }, []);

  useEffect(() => {
    if (!toast) return;
    device.announce(toast.message);
    const timer = setTimeout(toast.onClose, TOAST_MS);
    return () => clearTimeout(timer);
  }, [device, toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
