import { jest } from "@jest/globals";
import { MINUTE } from "../../src/training/dates";

/**
 * Makes `Date` report the UTC offsets of the IANA zone `timeZone` until
 * `jest.restoreAllMocks()`. Setting `process.env.TZ` has no effect in Jest's sandbox.
 */
export function setTimeZone(timeZone: string): void {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function (
    this: Date,
  ) {
    // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
    const localTime = this.toLocaleString("sv-SE", { timeZone });
    return Math.round((this.getTime() - Date.parse(`${localTime}Z`)) / MINUTE);
  });
}
