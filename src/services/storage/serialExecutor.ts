export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a function that runs asynchronous tasks one at a time, in call order. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`; later tasks still run.
    previousTask = result.catch(() => undefined);
    return result;
  };
}
