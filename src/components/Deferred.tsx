import { useDeferredValue, type ReactNode } from "react";

interface DeferredProps {
  /** When false, the children render with their parent. */
  enabled?: boolean;
  children: ReactNode;
}

/**
 * Mounts and updates its children in a background render, so they do not delay a
 * tap's first frame. Unless they are below the fold, the parent must reserve their size.
 */
export function Deferred({
  enabled = true,
  children,
}: DeferredProps): ReactNode {
  const deferredChildren = useDeferredValue<ReactNode>(children, null);
  return enabled ? deferredChildren : children;
}
