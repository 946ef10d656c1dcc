import { createStore } from "@/state/createStore";

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 5000;

/** Holds at most one toast: `{ id, messageKey, isError, capture, linksToSettings }`. */
export function createToastService() {
  const store = createStore(null);
  let toastCount = 0;
  let timeoutId;

  function dismissToast() {
    clearTimeout(timeoutId);
    store.setState(null);
  }

  function showToast(messageKey, options = {}) {
    clearTimeout(timeoutId);
    store.setState({ id: ++toastCount, messageKey, ...options });
    const needsAttention = options.isError || options.capture;
    timeoutId = setTimeout(
      dismissToast,
      needsAttention ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
  }

  function showError(messageKey, options) {
    showToast(messageKey, { ...options, isError: true });
  }

  return { store, showToast, showError, dismissToast };
}
