import { use, useEffect, useId, type ReactNode } from "react";
import { TopLayerContext, useOverlays } from "./context";

/** Sits in a modal, and draws questions and toasts while that modal is on top. */
export function Layer(): ReactNode {
  const id = useId();
  const { addLayer } = useOverlays();
  const top = use(TopLayerContext);
  useEffect(() => addLayer(id), [addLayer, id]);
  return top.id === id ? top.content : null;
}
