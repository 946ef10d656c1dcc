import { createStore } from "@/state/createStore";

/** Tracks whether `camera` and `microphone` are granted. `camera` is null until it has been requested. */
export function createPermissionService({ adapters }) {
  const { permissions, lifecycle } = adapters;
  const store = createStore({ camera: null, microphone: false });

  /** Resolves with the last known status when the query fails. */
  function queryAccess(name) {
    return permissions.isGranted(name).catch(() => store.getState()[name]);
  }

  /** A request that rejects counts as denied. Android rejects it while there is no activity. */
  async function requestAccess(name) {
    const isGranted =
      (await queryAccess(name)) ||
      (await permissions.requestAccess(name).catch(() => false));
    store.mergeState({ [name]: isGranted });
    return isGranted;
  }

  async function refreshPermissions() {
    const [camera, microphone] = await Promise.all([
      queryAccess("camera"),
      queryAccess("microphone"),
    ]);
    // Android reports a permission that was never requested as denied.
    const isUndetermined = !camera && store.getState().camera === null;
    store.setState({ camera: isUndetermined ? null : camera, microphone });
  }

  /** Does nothing on a device whose policy hides the system settings. */
  function openSettings() {
    return permissions.openSettings().catch(() => {});
  }

  lifecycle.addListener((isActive) => {
    if (isActive) refreshPermissions();
  });

  return { store, requestAccess, refreshPermissions, openSettings };
}
