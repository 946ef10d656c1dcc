import { createStore } from "@/state/createStore";

/** Tracks whether `camera` and `microphone` are granted. `camera` is null until it has been requested. */
export function createPermissionService({ adapters }) {
  const { permissions, lifecycle } = adapters;
  const store = createStore({ camera: null, microphone: false });

  async function requestAccess(name) {
    const isGranted =
      (await permissions.isGranted(name)) ||
      (await permissions.requestAccess(name));
    store.mergeState({ [name]: isGranted });
    return isGranted;
  }

  async function refreshPermissions() {
    const [camera, microphone] = await Promise.all([
      permissions.isGranted("camera"),
      permissions.isGranted("microphone"),
    ]);
    // Android reports a permission that was never requested as denied.
    const isUndetermined = !camera && store.getState().camera === null;
    store.setState({ camera: isUndetermined ? null : camera, microphone });
  }

  lifecycle.subscribe((isActive) => {
    if (isActive) refreshPermissions();
  });

  return { store, requestAccess, refreshPermissions };
}
