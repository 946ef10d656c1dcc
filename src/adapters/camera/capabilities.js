import { clampNumber } from "@/utils/numbers";

/** Devices report digital zoom factors above 100, which leave too few pixels to detect anything. */
const MAX_ZOOM = 10;

/** Returns the zoom range relative to the main lens. */
function getZoomRange({ minZoom, maxZoom, neutralZoom }) {
  return {
    // Android reports minZoom=0 when CameraX has no zoom state.
    minZoom: minZoom > 0 ? minZoom / neutralZoom : 1,
    maxZoom: Math.min(maxZoom / neutralZoom, MAX_ZOOM),
  };
}

export function getCapabilities(device, canFlip) {
  return {
    hasTorch: device.hasTorch,
    ...getZoomRange(device),
    canFocus: device.supportsFocus,
    canFlip,
  };
}

/** Converts `zoom`, relative to the main lens, to a factor within the range of `device`. */
export function getDeviceZoom(device, zoom) {
  const { minZoom, maxZoom } = getZoomRange(device);
  return clampNumber(zoom, minZoom, maxZoom) * device.neutralZoom;
}
