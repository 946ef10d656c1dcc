import { Skia } from "@shopify/react-native-skia";

/** On Android this also makes the thread's EGL context current, which the decoder and encoder share. */
export function createGpuSurface(width, height) {
  "worklet";
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (surface) return surface;
  throw new Error(`MakeOffscreen failed: width=${width}, height=${height}`);
}
