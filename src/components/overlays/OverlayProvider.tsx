import type { ReactElement, ReactNode } from "react";
import { PortalHost } from "./Portal";
import { TapGuardProvider } from "./TapGuardProvider";
import { ToastProvider } from "./ToastProvider";

/** Stacks what is drawn over the screens: sheets and dialogs, then the toast, then the tap guard. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <TapGuardProvider>
      <ToastProvider>
        <PortalHost>{children}</PortalHost>
      </ToastProvider>
    </TapGuardProvider>
  );
}
