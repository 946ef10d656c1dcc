// Adds to CanvasKit, which draws real pixels, what only native Skia has, and tracks disposal.
import { Skia } from "@shopify/react-native-skia";
import { fakeThreads } from "./threads";
import { isNativeProxy, markAsHost } from "./workletRuntime";

const createData = Skia.Data.fromBytes.bind(Skia.Data);
const createRasterImage = Skia.Image.MakeImage.bind(Skia.Image);

export const fakeSkia = {
  /** Frame images and GPU surfaces that have not been disposed. */
  liveObjects: new Set(),
  createdCount: 0,
  threadsWithGpuContext: new Set(),
};

function trackDisposal(skiaObject) {
  const disposeObject = skiaObject.dispose.bind(skiaObject);
  fakeSkia.liveObjects.add(skiaObject);
  fakeSkia.createdCount += 1;
  skiaObject.dispose = () => {
    fakeSkia.liveObjects.delete(skiaObject);
    disposeObject();
  };
  return skiaObject;
}

markAsHost(Skia);

Skia.Data.fromBytes = markAsHost((bytes) => createData(bytes.slice()));

Skia.Image.MakeImage = markAsHost((info, data, bytesPerRow) => {
  if (isNativeProxy(info))
    throw new Error("info is a host object, but not an ImageInfo");
  return trackDisposal(createRasterImage(info, data, bytesPerRow));
});

/** A texture is represented by the surface that holds its pixels. */
Skia.Image.MakeImageFromNativeTextureUnstable = (texture) =>
  trackDisposal(texture.surface.makeImageSnapshot());

Skia.Surface.MakeOffscreen = (width, height) => {
  fakeSkia.threadsWithGpuContext.add(fakeThreads.getCurrentName());
  const surface = trackDisposal(Skia.Surface.Make(width, height));
  surface.getNativeTextureUnstable = () => ({ surface });
  return surface;
};

export function resetSkia() {
  fakeSkia.liveObjects.clear();
  fakeSkia.createdCount = 0;
  fakeSkia.threadsWithGpuContext.clear();
}
