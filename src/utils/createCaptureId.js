/**
 * Returns a version 7 UUID: `timeMs` followed by the random bits of the version 4 `randomUuid`.
 * Such ids sort by creation time, so the gallery pages through them without reading every row.
 */
export function createCaptureId(timeMs, randomUuid) {
  const timestamp = Math.floor(timeMs).toString(16).padStart(12, "0");
  return `${timestamp.slice(0, 8)}-${timestamp.slice(8)}-7${randomUuid.slice(15)}`;
}

export function getCaptureIdTimeMs(captureId) {
  return parseInt(captureId.slice(0, 13).replace("-", ""), 16);
}

export function isCaptureId(name) {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(name);
}
