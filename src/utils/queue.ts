export type Queue = <Result>(
  task: () => Promise<Result> | Result,
) => Promise<Result>;

/** Runs tasks one after another. A failure reaches only its own caller. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
