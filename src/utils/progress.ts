/**
 * Awaited between chunks of work, with the share done from 0 to 1. It may let
 * the screen draw, and it cancels the work by throwing.
 */
export type OnProgress = (share: number) => void | Promise<void>;

export const ignoreProgress: OnProgress = () => undefined;

/** The longest that chunks run before the screen gets a turn. */
const TIME_SLICE_MS = 100;

export class CancelledError extends Error {
  constructor() {
    super("The transfer's signal was aborted.");
    this.name = "CancelledError";
  }
}

/** Returns an `OnProgress` that calls `showProgress` and yields once per time slice, and throws once `signal` is aborted. */
export function createProgressReporter(
  signal: AbortSignal,
  showProgress: (share: number) => void,
): OnProgress {
  let sliceStart: number | undefined;
  let isShown = false;
  return async (share) => {
    sliceStart ??= performance.now();
    const isSliceOver = performance.now() - sliceStart >= TIME_SLICE_MS;
    if (isSliceOver || (isShown && share === 1)) {
      isShown = true;
      showProgress(share);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    if (signal.aborted) throw new CancelledError();
  };
}

/** Maps the progress of one stage onto the range from `start` to `end` of `onProgress`. */
export function scaleProgress(
  onProgress: OnProgress,
  start: number,
  end: number,
): OnProgress {
  return (share) => onProgress(start * (1 - share) + end * share);
}
