import { captureRef } from "react-native-view-shot";
import type { Sharing } from "../../src/services/sharing/types";
import { createObservable, type Observable } from "./observable";

export type SharedItem =
  { kind: "text"; text: string } | { kind: "image"; dataUri: string };

export interface StandInShareSheet extends Sharing {
  shown: Observable<SharedItem | null>;
}

export function createStandInShareSheet(): StandInShareSheet {
  const shown = createObservable<SharedItem | null>(null);
  return {
    shown,
    shareText: async (text) => shown.set({ kind: "text", text }),
    async shareImage(view) {
      const dataUri = await captureRef(view, {
        format: "png",
        result: "data-uri",
      });
      shown.set({ kind: "image", dataUri });
    },
  };
}
