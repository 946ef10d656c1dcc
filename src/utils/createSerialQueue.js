/** Returns a function that runs async tasks one at a time and resolves or rejects as each task does. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
