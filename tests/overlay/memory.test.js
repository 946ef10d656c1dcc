import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { LOOKS } from "@/constants/captures";
import { compositePhoto } from "@/overlay/compositePhoto";
import { drawCropGuide } from "@/overlay/drawCropGuide";
import { drawFrame } from "@/overlay/drawFrame";
import {
  createCompleteState,
  createTestResources,
  LOCK_REASON,
} from "./support/fixtures";
import { createQuadrantImage } from "./support/pixels";

const resources = createTestResources();

/** Returns the end of CanvasKit's used heap: the only address at which a very large block fits. */
function findHeapEnd() {
  const block = global.CanvasKit.Malloc(Uint8Array, 64000000);
  const address = block.byteOffset;
  global.CanvasKit.Free(block);
  return address;
}

/** Returns the heap growth in bytes over `iterationCount` calls of `runIteration`, after as many warm-up calls. */
function measureHeapGrowth(iterationCount, runIteration) {
  for (let index = 0; index < iterationCount; index++) runIteration(index);
  const initialHeapEnd = findHeapEnd();
  for (let index = 0; index < iterationCount; index++) runIteration(index);
  return findHeapEnd() - initialHeapEnd;
}

test("recording 1000 changing frames does not grow the heap", () => {
  const growthBytes = measureHeapGrowth(1000, (index) => {
    const source = { image: createQuadrantImage(3, 4), rotation: 0 };
    const frame = { width: 390, height: 520, timeMs: (index * 30) % 3000 };
    const overlayState = createCompleteState({
      look: LOOKS[index % LOOKS.length],
      lockReason: { ...LOCK_REASON, form: (index % 100) / 100 },
    });
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording();
    drawFrame(canvas, resources, source, overlayState, frame);
    drawCropGuide(canvas, resources, frame);
    recorder.finishRecordingAsPicture().dispose();
    recorder.dispose();
    source.image.dispose();
  });
  expect(growthBytes).toBeLessThan(16000);
});

test("compositing 10 photos does not retain their pixels", () => {
  const photoData = Skia.Data.fromBytes(
    createQuadrantImage(300, 400).encodeToBytes(ImageFormat.JPEG, 90),
  );
  const job = {
    aspectRatio: 3 / 4,
    overlayState: createCompleteState(),
    timeMs: 1000,
  };
  const growthBytes = measureHeapGrowth(10, () =>
    compositePhoto(photoData, resources, job, () => ""),
  );
  expect(growthBytes).toBeLessThan(300 * 400 * 4);
});
