const PHOTO_DURATION_MS = 200;

export function waitForClock(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Makes a photo take 200 ms and, as on a phone, reject if the camera stops or switches meanwhile. */
export function addPhotoLatency({ camera, services }) {
  const view = services.camera.getView();
  const { takePhoto } = view;
  view.takePhoto = async (directoryPath) => {
    const initialFacing = camera.getProps().facing;
    await waitForClock(PHOTO_DURATION_MS);
    const { isActive, facing } = camera.getProps();
    if (!isActive || facing !== initialFacing)
      throw new Error(
        `camera is closed: isActive=${isActive}, facing=${facing}`,
      );
    return takePhoto(directoryPath);
  };
}

/** Makes a permission prompt deactivate the app for `durationMs`, as both systems do. */
export function addPromptLatency({ permissions, lifecycle }, durationMs) {
  const { requestAccess } = permissions;
  permissions.requestAccess = async (name) => {
    if (await permissions.isGranted(name)) return true;
    lifecycle.setActive(false);
    await waitForClock(durationMs);
    lifecycle.setActive(true);
    return requestAccess(name);
  };
}
