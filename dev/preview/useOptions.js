import { useSyncExternalStore } from "react";
import { optionsStore } from "./options";

export function useOptions() {
  return useSyncExternalStore(optionsStore.subscribe, optionsStore.getState);
}
