/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; it must not fail the following tasks.
    lastTask = result.catch(() => {});
    return result;
  };
}
