// Simulated threads. Each runs its tasks in order, in microtasks, so no test depends on a timer.
let currentThreadName = "js";
let pendingTasks = [];
const blockedThreads = new Set();
const latestThreadByName = new Map();
const namesBlockedAtStart = new Set();

function runPendingTasks() {
  const runnableTasks = pendingTasks.filter(
    ({ thread }) => !blockedThreads.has(thread),
  );
  pendingTasks = pendingTasks.filter(({ thread }) =>
    blockedThreads.has(thread),
  );
  runnableTasks.forEach(({ thread, task }) => thread.runTask(task));
}

export function createThread(name) {
  const thread = {
    runTask(task) {
      const previousName = currentThreadName;
      currentThreadName = name;
      try {
        return task();
      } finally {
        currentThreadName = previousName;
      }
    },
    postTask(task) {
      pendingTasks.push({ thread, task });
      Promise.resolve().then(runPendingTasks);
    },
  };
  latestThreadByName.set(name, thread);
  if (namesBlockedAtStart.delete(name)) blockedThreads.add(thread);
  return thread;
}

export const jsThread = createThread("js");

export const fakeThreads = {
  getCurrentName: () => currentThreadName,
  getQueueLength: (name) =>
    pendingTasks.filter(({ thread }) => thread === latestThreadByName.get(name))
      .length,

  /** Holds the tasks of the thread, as a long native call does. A replacement thread is not blocked. */
  blockThread(name) {
    if (latestThreadByName.has(name))
      blockedThreads.add(latestThreadByName.get(name));
    else namesBlockedAtStart.add(name);
  },
  unblockThread(name) {
    blockedThreads.delete(latestThreadByName.get(name));
    namesBlockedAtStart.delete(name);
    runPendingTasks();
  },
};

export function resetThreads() {
  pendingTasks = [];
  blockedThreads.clear();
  namesBlockedAtStart.clear();
}
