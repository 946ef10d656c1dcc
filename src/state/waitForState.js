/** Resolves as soon as the state of `store` satisfies `predicate`. */
export function waitForState(store, predicate) {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribeStore = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribeStore();
      resolve();
    });
  });
}
