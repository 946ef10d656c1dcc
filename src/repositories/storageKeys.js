const CAPTURE_KEY_PATTERN = /^(?:capture|events):v1:([^:]+)/;

export function getRowKey(captureId) {
  return `capture:v1:${captureId}`;
}

export function getEventsKey(captureId, minute) {
  return `events:v1:${captureId}:${minute}`;
}

/** Removes the row and event chunks of every capture whose id satisfies `shouldRemove`. */
export async function removeCaptureKeys({ keyValueStore }, shouldRemove) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) => {
    const match = CAPTURE_KEY_PATTERN.exec(key);
    return match !== null && shouldRemove(match[1]);
  });
  if (keys.length > 0) await keyValueStore.multiRemove(keys);
}
