import type { ReactElement, ReactNode } from "react";
import { PortalHost } from "./Portal";
import { ToastProvider } from "./ToastProvider";

/** Stacks what is drawn over the screens: sheets and dialogs, then the toast. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ToastProvider>
      <PortalHost>{children}</PortalHost>
    </ToastProvider>
  );
}
