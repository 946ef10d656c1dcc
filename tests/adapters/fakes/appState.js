import { AppState } from "react-native";

const listeners = new Set();

/** Sets AppState to `active`, `inactive` or `background` and notifies its listeners. */
export function setAppState(appState) {
  AppState.currentState = appState;
  [...listeners].forEach((listener) => listener(appState));
}

export function resetAppState() {
  listeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}
