/** Returns the Capture fields that describe the current viewfinder. */
export function getFramingFields({ settings, camera }) {
  const { look, aspect } = settings.store.getState();
  return { look, aspect, aspectRatio: camera.store.getState().aspectRatio };
}
