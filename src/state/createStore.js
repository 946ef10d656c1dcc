/** Returns a subscribable container for one immutable value. Listeners receive (state, previousState). */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  function setState(nextState) {
    const previousState = state;
    if (nextState === previousState) return;
    state = nextState;
    listeners.forEach((listener) => listener(nextState, previousState));
  }

  return {
    getState: () => state,
    setState,
    mergeState: (fields) => setState({ ...state, ...fields }),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
