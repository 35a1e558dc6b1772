export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another. A failure reaches its caller and holds up no other. */
export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
