/** Returns enqueueTask(task), which runs async tasks one at a time in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles the rejection; it must not cancel the tasks behind it.
    lastTask = result.catch(() => {});
    return result;
  };
}
