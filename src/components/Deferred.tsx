import { useDeferredValue, type ReactNode } from "react";

interface DeferredProps {
  /** When false, the children mount in the first render. */
  enabled?: boolean;
  children: ReactNode;
}

/**
 * Mounts its children in a background render, so they do not delay a screen's
 * first frame. Unless they are below the fold, the parent must reserve their size.
 * React can discard that render, so it must not create a native object such as a video player.
 */
export function Deferred({
  enabled = true,
  children,
}: DeferredProps): ReactNode {
  const isMounted = useDeferredValue(true, !enabled);
  return isMounted && children;
}
