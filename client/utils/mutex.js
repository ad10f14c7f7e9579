/** Returns a function that runs asynchronous tasks one after another. */
export function createMutex() {
  let lastTask = Promise.resolve();

  return function runExclusive(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.catch(() => {});
    return result;
  };
}
