/** Returns `runOnce(key, task)`. While a task with `key` is pending, further calls return its promise. */
export function createDeduplicator() {
  const pendingResults = new Map();
  return function runOnce(key, task) {
    if (!pendingResults.has(key))
      pendingResults.set(
        key,
        task().finally(() => pendingResults.delete(key)),
      );
    return pendingResults.get(key);
  };
}
