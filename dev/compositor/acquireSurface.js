import { Skia } from "@shopify/react-native-skia";

// Each offscreen surface has a WebGL context that dispose() does not release, so one is kept per size.
const webGlSurfaces = new Map();
const hasGpu = detectGpu();

function detectGpu() {
  const gl = new OffscreenCanvas(1, 1).getContext("webgl2");
  const extension = gl.getExtension("WEBGL_debug_renderer_info");
  const rendererName = gl.getParameter(extension.UNMASKED_RENDERER_WEBGL);
  return !rendererName.includes("SwiftShader");
}

/** Returns the fastest surface for drawing frames in `look`. The caller disposes it. */
export function acquireSurface(width, height, look) {
  // Without a GPU, Skia's CPU rasteriser is faster than software WebGL, except for the look shaders.
  if (look === "normal" && !hasGpu) return Skia.Surface.Make(width, height);

  const size = `${width}x${height}`;
  if (!webGlSurfaces.has(size)) {
    webGlSurfaces.set(size, Skia.Surface.MakeOffscreen(width, height));
  }
  const surface = webGlSurfaces.get(size);
  return {
    getCanvas: () => surface.getCanvas(),
    flush: () => surface.flush(),
    makeImageSnapshot: () => surface.makeImageSnapshot(),
    dispose() {},
  };
}
