import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

export const getRgbaInfo = (width, height) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Premul,
});

/** Returns the 2D context of a new offscreen canvas whose pixels are in main memory. */
export const createContext = (width, height) =>
  new OffscreenCanvas(width, height).getContext("2d", {
    alpha: false,
    willReadFrequently: true,
  });

export const readImageData = (context) =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

/** Copies the pixels of a 2D `context` into an SkImage, which the caller disposes. */
export function readSkiaImage(context) {
  const { data, width, height } = readImageData(context);
  const pixels = Skia.Data.fromBytes(new Uint8Array(data.buffer));
  return Skia.Image.MakeImage(getRgbaInfo(width, height), pixels, width * 4);
}
