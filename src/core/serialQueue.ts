type RunInOrder = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each task only after all earlier ones have settled. */
export function createSerialQueue(): RunInOrder {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
