import { AppState } from "react-native";

/** AppState is null or "unknown" until the native module reports, which happens in the foreground. */
function isActiveState(appState) {
  return appState !== "inactive" && appState !== "background";
}

export function isActive() {
  return isActiveState(AppState.currentState);
}

export function addListener(listener) {
  const subscription = AppState.addEventListener("change", (appState) =>
    listener(isActiveState(appState)),
  );
  return () => subscription.remove();
}
