import { encodeThumbnail } from "@/overlay/encodeThumbnail";
import {
  BLACK,
  BLUE,
  createImage,
  createQuadrantImage,
  getCornerPixels,
  getPixel,
  GREEN,
  readBitmap,
  RED,
  WHITE,
} from "./support/pixels";

test("a sideways source is 360 wide when upright", () => {
  const { width, height } = encodeThumbnail(
    { image: createQuadrantImage(160, 90), rotation: 90 },
    readBitmap,
  );
  expect([width, height]).toEqual([360, 640]);
});

test("the source's rotation is applied", () => {
  const bitmap = encodeThumbnail(
    { image: createQuadrantImage(160, 90), rotation: 90 },
    readBitmap,
  );
  expect(getCornerPixels(bitmap)).toEqual([BLUE, RED, WHITE, GREEN]);
});

test("fine stripes average to their mean brightness", () => {
  const image = createImage(2880, 16, (x) => (x % 8 === 0 ? WHITE : BLACK));
  const bitmap = encodeThumbnail({ image, rotation: 0 }, readBitmap);
  expect(getPixel(bitmap, 180, 1)).toEqual([31, 31, 31, 255]);
});

test("the source image stays usable", () => {
  const image = createQuadrantImage(16, 9);
  encodeThumbnail({ image, rotation: 0 }, readBitmap);
  expect(image.width()).toBe(16);
});
