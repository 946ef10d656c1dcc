import { useSyncExternalStore } from "react";

/** Subscribes to `store`. `selectValue` must return a primitive or a part of the state, never a new object. */
export function useStore(store, selectValue = (state) => state) {
  return useSyncExternalStore(store.subscribe, () =>
    selectValue(store.getState()),
  );
}
