import { compositePhoto } from "@/overlay/compositePhoto";
import {
  createOverlayResources,
  disposeOverlayResources,
} from "@/overlay/createOverlayResources";
import { getUri } from "../paths";
import { encodeImage, readImageData, writeEncodedImage } from "./imageFiles";
import { photoWorker } from "./photoWorker";
import { withFontData } from "./withFontData";

function renderPhoto(photoData, fontData, job) {
  "worklet";
  const resources = createOverlayResources(fontData, job.labels);
  try {
    return compositePhoto(photoData, resources, job, encodeImage);
  } finally {
    disposeOverlayResources(resources);
  }
}

export async function exportPhoto(job) {
  const photoData = await readImageData(getUri(job.sourcePath));
  try {
    const { photo, thumbnail } = await withFontData((fontData) =>
      photoWorker.runWorklet(renderPhoto, photoData, fontData, job),
    );
    await writeEncodedImage(job.outputPath, photo);
    await writeEncodedImage(job.thumbnailPath, thumbnail);
  } finally {
    photoData.dispose();
  }
}
