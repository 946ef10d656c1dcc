import { useCallback } from "react";
import { useServices } from "./useServices";
import { useStore } from "./useStore";

/** Returns `[value, setValue]` for the persisted setting `name`. */
export function useSetting(name) {
  const { settings } = useServices();
  const value = useStore(settings.store, (state) => state[name]);
  const setValue = useCallback(
    (nextValue) => settings.updateSettings({ [name]: nextValue }),
    [settings, name],
  );
  return [value, setValue];
}
