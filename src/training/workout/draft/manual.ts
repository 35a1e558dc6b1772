import { createSensedDraft, usesSensor } from "../../sensor/sensedDraft";
import type { DraftContext, DraftEvent, ManualDraft, SetDraft } from "./types";

export const BLANK_MANUAL_DRAFT: ManualDraft = {
  mode: "manual",
  reps: null,
  weightKg: null,
  dialKg: null,
  origin: "prefill",
};

/** Hands a prefilled, loaded set to the sensor. Any other waits for sensed reps. */
function readDial(
  draft: ManualDraft,
  dialKg: number,
  context: DraftContext,
): SetDraft {
  if (!usesSensor(context) || context.weightKg === 0) return draft;
  if (draft.origin === "prefill") return createSensedDraft(dialKg);
  return draft.origin === "connectionGap" && draft.dialKg !== dialKg
    ? { ...draft, dialKg }
    : draft;
}

export function reduceManualDraft(
  draft: ManualDraft,
  event: DraftEvent,
  context: DraftContext,
): SetDraft {
  switch (event.type) {
    case "valuesEntered": {
      const { reps = draft.reps, weightKg = draft.weightKg } = event.values;
      const origin = event.isSensorActive ? draft.origin : "offlineEntry";
      return { ...draft, reps, weightKg, origin };
    }
    case "dialRead":
      return readDial(draft, event.dialKg, context);
    default:
      return draft;
  }
}
