/** Runs async tasks in call order. A write runs alone, and consecutive reads run together. */
export function createReadWriteQueue() {
  // Neither rejects: a task's rejection reaches its caller and must not fail the following tasks.
  let lastWriteEnd = Promise.resolve();
  let allTasksEnd = Promise.resolve();

  function enqueueTask(precondition, task) {
    const result = precondition.then(task);
    allTasksEnd = Promise.allSettled([allTasksEnd, result]).then(() => {});
    return result;
  }

  return {
    enqueueRead: task => enqueueTask(lastWriteEnd, task),
    enqueueWrite(task) {
      const result = enqueueTask(allTasksEnd, task);
      lastWriteEnd = allTasksEnd;
      return result;
    },
  };
}
