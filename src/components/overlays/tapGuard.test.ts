import { createTapGuard, GUARD_MS, MAX_HOLD_MS } from "./tapGuard";

const AREA = { left: 100, top: 100, width: 88, height: 88 };
const INSIDE = { pageX: 144, pageY: 144 };
const OUTSIDE = { pageX: 200, pageY: 144 };

let tapGuard;
let isBusy;

/** Taps `AREA`, and starts a task that takes `taskMs`. */
function tapWithTask(taskMs: number, { fails = false } = {}) {
  tapGuard.guardTap({ area: AREA, setIsBusy: (value) => (isBusy = value) });
  tapGuard.holdUntil(
    new Promise((resolve, reject) =>
      setTimeout(fails ? reject : resolve, taskMs),
    ),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  isBusy = false;
  tapGuard = createTapGuard((state) => {
    if (state) setTimeout(() => tapGuard.expireState(state), state.durationMs);
  });
});

afterEach(() => jest.useRealTimers());

test("a tap blocks only its own area", () => {
  tapGuard.guardTap({ area: AREA });
  expect([INSIDE, OUTSIDE].map(tapGuard.isBlocked)).toEqual([true, false]);
});

test("the area is blocked until GUARD_MS after the task settles", async () => {
  tapWithTask(1000);
  await jest.advanceTimersByTimeAsync(1000 + GUARD_MS - 1);
  expect(tapGuard.isBlocked(INSIDE)).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(tapGuard.isBlocked(INSIDE)).toBe(false);
});

test("a task that outlasts MAX_HOLD_MS frees the area and keeps the control busy", async () => {
  tapWithTask(2 * MAX_HOLD_MS);
  await jest.advanceTimersByTimeAsync(MAX_HOLD_MS);
  expect([tapGuard.isBlocked(INSIDE), isBusy]).toEqual([false, true]);
});

test("a fast task never makes the control busy", async () => {
  const setIsBusy = jest.fn();
  tapGuard.guardTap({ area: AREA, setIsBusy });
  tapGuard.holdUntil(Promise.resolve());
  await jest.runAllTimersAsync();
  expect(setIsBusy).not.toHaveBeenCalledWith(true);
});

test("a failed task enables the control again", async () => {
  tapWithTask(1000, { fails: true });
  await jest.advanceTimersByTimeAsync(999);
  expect(isBusy).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(isBusy).toBe(false);
});

test("a task does not block the area again after a tap elsewhere", async () => {
  tapWithTask(1000);
  tapGuard.guardTap({ area: null });
  await jest.advanceTimersByTimeAsync(1000);
  expect(tapGuard.isBlocked(INSIDE)).toBe(false);
});

test("a task that follows the first extends the guard", async () => {
  const firstTask = new Promise((resolve) => setTimeout(resolve, 1000));
  tapGuard.guardTap({ area: AREA });
  tapGuard.holdUntil(firstTask);
  firstTask.then(() => tapGuard.holdUntil(new Promise(() => {})));
  await jest.advanceTimersByTimeAsync(2000);
  expect(tapGuard.isBlocked(INSIDE)).toBe(true);
});

test("tasks that a timer starts do not extend the guard", async () => {
  tapGuard.guardTap({ area: AREA });
  setInterval(() => tapGuard.holdUntil(Promise.resolve()), 100);
  await jest.advanceTimersByTimeAsync(GUARD_MS);
  expect(tapGuard.isBlocked(INSIDE)).toBe(false);
});
