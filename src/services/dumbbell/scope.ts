import { getErrorKind } from "./library";
import type { SensorErrorKind } from "./types";

/** The life of one scan or one connection, which many things can end at any moment. */
export interface Scope {
  isOpen(): boolean;
  end(reason?: unknown): void;
  /** Rejects if the scope ends first, so that the steps after it never run. */
  wait<Result>(step: Promise<Result>): Promise<Result>;
  /** Registers a clean-up. The latest runs first. */
  defer(cleanUp: () => unknown): void;
}

/** Resolves once the scope has ended and is cleaned up, with what ended it. */
export async function runScope(
  signal: AbortSignal,
  setUp: (scope: Scope) => Promise<void>,
): Promise<SensorErrorKind> {
  const cleanUps: (() => unknown)[] = [];
  let open = true;
  let reject: (reason: unknown) => void;
  const ending = new Promise<never>((_resolve, onEnd) => (reject = onEnd));
  const scope: Scope = {
    isOpen: () => open,
    end(reason) {
      open = false;
      reject(reason);
    },
    async wait(step) {
      const result = await Promise.race([ending, step]);
      return open ? result : ending;
    },
    defer: (cleanUp) => void cleanUps.unshift(cleanUp),
  };
  const errorKind = ending.catch(getErrorKind);

  signal.addEventListener("abort", scope.end);
  scope.defer(() => signal.removeEventListener("abort", scope.end));
  if (signal.aborted) scope.end();
  else await setUp(scope).catch(scope.end);

  await errorKind;
  for (const cleanUp of cleanUps) {
    try {
      await cleanUp();
    } catch {
      // The library refuses to close what the system has closed already.
    }
  }
  return errorKind;
}
