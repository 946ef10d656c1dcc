import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { createOverlayResources } from "@/overlay/createOverlayResources";
import { renderImage } from "@/overlay/renderImage";
import { Skia } from "./headlessSkia";

const FONT_DIRECTORY = "assets/fonts";
const JPEG_OPTIONS = { quality: 86, chromaSubsampling: "4:4:4", mozjpeg: true };

function readData(filePath) {
  return Skia.Data.fromBytes(readFileSync(filePath));
}

export function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

/** Resolves with the image at `filePath`, resampled to `width`, as the `source` argument of drawLook. */
export async function readSource(filePath, width) {
  const bytes = await sharp(filePath).resize({ width }).png().toBuffer();
  return {
    image: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
    rotation: 0,
  };
}

/** Returns overlay resources with the bundled fonts and the labels of `language`. */
export function readOverlayResources(language) {
  const fontData = Object.fromEntries(
    readdirSync(FONT_DIRECTORY)
      .filter((fileName) => fileName.endsWith(".ttf"))
      .map((fileName) => [
        path.basename(fileName, ".ttf"),
        readData(path.join(FONT_DIRECTORY, fileName)),
      ]),
  );
  const { overlay } = readJson(`src/i18n/locales/${language}.json`);
  return createOverlayResources(fontData, { ...overlay, language });
}

/** Writes what `drawContent(canvas)` draws as a PNG or JPEG, by the extension of `outputPath`. */
export async function writeImage(
  outputPath,
  { width, height, hasAlpha = false },
  drawContent,
) {
  const image = renderImage(Skia.Surface.Make(width, height), drawContent);
  const encoder = sharp(image.encodeToBytes());
  image.dispose();
  // Skia always writes an alpha channel, which the App Store rejects in an icon.
  if (!hasAlpha) encoder.removeAlpha();
  if (outputPath.endsWith(".jpg")) encoder.jpeg(JPEG_OPTIONS);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await encoder.toFile(outputPath);
  console.log(outputPath);
}
