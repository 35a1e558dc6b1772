import type { Page } from "@playwright/test";

/** A Wednesday at noon in the tests' time zone. Every test starts then, unless it sets `page.clock`. */
export const TEST_START = new Date("2027-01-13T12:00:00+01:00").getTime();

/** Runs in the page. Unlike `page.clock`, it leaves timers and event timestamps native. */
function shiftDate(offsetMs: number) {
  const NativeDate = Date;
  const getNativeTime = Date.now;
  const ShiftedDate = new Proxy(NativeDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(
        target,
        values.length > 0 ? values : [NativeDate.now()],
        newTarget,
      ),
  });
  // Once `page.clock` has replaced `Date`, it measures elapsed time with this function.
  NativeDate.now = () =>
    getNativeTime() + (globalThis.Date === ShiftedDate ? offsetMs : 0);
  globalThis.Date = ShiftedDate;
}

/** Makes the date run on from `TEST_START`, across restarts, in the pages that load from now on. */
export async function startTestClock(page: Page) {
  await page.context().addInitScript(shiftDate, TEST_START - Date.now());
}

export function getPageTime(page: Page) {
  return page.evaluate(() => Date.now());
}

/** Keeps a rest from running out. Timers keep running. */
export async function freezeDate(page: Page) {
  await page.clock.setFixedTime(await getPageTime(page));
}

/** Moves the date on, and freezes it there. Timers keep running. */
export async function advanceDate(page: Page, seconds: number) {
  await page.clock.setFixedTime((await getPageTime(page)) + seconds * 1000);
}

/**
 * Stops an installed clock's date and timers until `page.clock.resume()`. It skips
 * a minute, because `pauseAt` rejects a time that has passed meanwhile.
 */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await getPageTime(page)) + 60_000);
}
