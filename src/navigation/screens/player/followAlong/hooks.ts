import { useEffect } from "react";
import { useWrite } from "../../../../hooks/useWrite";
import {
  selectFollowAlongStatus,
  selectIsHandsFree,
} from "../../../../store/followAlong/selectors";
import { followAlongPaused } from "../../../../store/followAlong/slice";
import {
  advanceFollowAlong,
  resumeIfResting,
} from "../../../../store/followAlong/thunks";
import { useAppDispatch, useAppSelector } from "../../../../store/hooks";

/** Short enough for the counts to sound even. */
const PACE_TICK_MS = 100;

export function useFollowAlongClock(): void {
  const write = useWrite();
  const isHandsFree = useAppSelector(selectIsHandsFree);
  useEffect(() => {
    if (!isHandsFree) return;
    void write(advanceFollowAlong());
    const interval = setInterval(
      () => void write(advanceFollowAlong()),
      PACE_TICK_MS,
    );
    return () => clearInterval(interval);
  }, [isHandsFree, write]);
}

/** Keeps a set from starting or running behind a sheet or a question. */
export function usePauseFollowAlong(isCovered: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isCovered) return;
    dispatch(followAlongPaused());
    return () => void dispatch(resumeIfResting());
  }, [isCovered, dispatch]);

  // A return to the app during a rest resumes, although the Player is still covered.
  const isPacingUnseen = useAppSelector(
    (state) => isCovered && selectFollowAlongStatus(state) === "pacing",
  );
  useEffect(() => {
    if (isPacingUnseen) dispatch(followAlongPaused());
  }, [isPacingUnseen, dispatch]);
}
