import { Platform } from "react-native";
import { setAppState } from "./appState";

const RESUME_DELAY_MS = 200;

/** Keys are `camera`, `microphone` and `photoLibrary`. A prompt grants unless `answers` has `denied`. */
export const fakePermissions = { statuses: {}, answers: {}, promptedNames: [] };

/** Android reports a permission that was never requested as denied. */
export function getPermissionStatus(name) {
  const initialStatus = Platform.OS === "android" ? "denied" : "not-determined";
  return fakePermissions.statuses[name] ?? initialStatus;
}

/** The request resolves before the app is active again, which takes RESUME_DELAY_MS. */
export async function requestPermission(name) {
  const isFirstRequest = !(name in fakePermissions.statuses);
  if (isFirstRequest) {
    fakePermissions.promptedNames.push(name);
    fakePermissions.statuses[name] = fakePermissions.answers[name] ?? "granted";
  }
  if (isFirstRequest || Platform.OS === "android") {
    setAppState(Platform.OS === "android" ? "background" : "inactive");
    setTimeout(() => setAppState("active"), RESUME_DELAY_MS);
  }
  return fakePermissions.statuses[name];
}

export function resetPermissions() {
  Object.assign(fakePermissions, {
    statuses: {},
    answers: {},
    promptedNames: [],
  });
}
