import { getOverlayLabels } from "@/i18n/translate";
import { readPhotoState } from "@/repositories/trackRepository";

/** Composites a photo into `outputPath` and `thumbnailPath`. Returns the Capture fields that changed. */
export async function renderPhoto(
  adapters,
  capture,
  { outputPath, thumbnailPath },
) {
  const overlayState = await readPhotoState(adapters, capture);
  await adapters.compositor.exportPhoto({
    sourcePath: capture.sourcePath,
    outputPath,
    thumbnailPath,
    aspectRatio: capture.aspectRatio,
    overlayState: { ...overlayState, ...capture.overlayOverrides },
    timeMs: 0,
    labels: getOverlayLabels(),
  });
  return {};
}
