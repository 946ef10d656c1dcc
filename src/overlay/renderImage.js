/** Calls `drawContent(canvas)` on `surface`, disposes `surface` and returns a raster SkImage that the caller disposes. */
export function renderImage(surface, drawContent) {
  "worklet";
  if (!surface) throw new Error("Skia could not allocate the surface");
  let snapshot = null;
  try {
    drawContent(surface.getCanvas());
    surface.flush();
    snapshot = surface.makeImageSnapshot();
    const image = snapshot.makeNonTextureImage();
    if (!image) throw new Error("Skia could not read the surface's pixels");
    return image;
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}
