import { getCurrentPlannedSet, isLogged, type Progress } from "../plan";
import { IDLE_TIMER } from "./timed";
import type { SetDraft, SetDrafts } from "./types";

/** A timer or a pace runs only in the current set. */
function reconcileDraft(
  draft: SetDraft,
  isCurrent: boolean,
  isResting: boolean,
): SetDraft {
  if (draft.mode === "timed" && draft.timer.status === "running")
    return isCurrent && !isResting ? draft : { ...draft, timer: IDLE_TIMER };
  if (draft.mode === "paced" && (!isCurrent || isResting)) return draft.entry;
  return draft;
}

/** Adapts `drafts` to a change of the workout. Those of logged and removed sets are dropped. */
export function reconcileDrafts(
  drafts: SetDrafts,
  progress: Progress,
): SetDrafts {
  const currentSet = getCurrentPlannedSet(progress);
  const isResting = progress.plan.rest !== null;
  const reconciled: SetDrafts = {};
  for (const set of progress.plan.sets) {
    const draft = drafts[set.id];
    if (draft && !isLogged(progress, set))
      reconciled[set.id] = reconcileDraft(draft, set === currentSet, isResting);
  }
  return reconciled;
}
