import { getTimerCue } from "./timed";

test.each([
  [-5, -4, null],
  [-4, -3, "tick"],
  [-3, -3, null],
  [-1, 0, "start"],
  [-1, 1, "start"],
  [10, 11, null],
  [26, 27, "tick"],
  [29, 30, "target"],
  [29, 31, "target"],
  [30, 31, null],
])(
  "a 30 s timer that advances from %i s to %i s has the cue %s",
  (previousSec, elapsedSec, expectedCue) => {
    expect(getTimerCue(previousSec, elapsedSec, 30)).toBe(expectedCue);
  },
);
