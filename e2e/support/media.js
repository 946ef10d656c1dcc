const { BufferSource, Input, MP4 } = require("mediabunny");
const sharp = require("sharp");

/** Decodes a JPEG or PNG. `getPixel(x, y)` takes pixel coordinates and returns [red, green, blue]. */
async function decodeImage(buffer) {
  const { data, info } = await sharp(buffer)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  function getPixel(x, y) {
    const offset = (Math.round(y) * info.width + Math.round(x)) * 3;
    return [data[offset], data[offset + 1], data[offset + 2]];
  }
  return { width: info.width, height: info.height, getPixel };
}

async function probeVideo(buffer) {
  const input = new Input({ formats: [MP4], source: new BufferSource(buffer) });
  const videoTrack = await input.getPrimaryVideoTrack();
  const audioTrack = await input.getPrimaryAudioTrack();
  return {
    width: videoTrack.displayWidth,
    height: videoTrack.displayHeight,
    durationMs: (await videoTrack.computeDuration()) * 1000,
    videoCodec: videoTrack.codec,
    audioCodec: audioTrack?.codec ?? null,
    audioDurationMs: audioTrack && (await audioTrack.computeDuration()) * 1000,
    metadataTags: await input.getMetadataTags(),
  };
}

/** Resolves with the frame of a stored video at `timeMs` as a PNG. The browser decodes it. */
async function readVideoFrame(page, videoPath, timeMs) {
  const pngBytes = await page.evaluate(
    async ([path, timeSeconds]) => {
      const video = document.createElement("video");
      await new Promise((resolve, reject) => {
        video.onerror = () => reject(new Error(video.error.message));
        video.onloadeddata = () => (video.currentTime = timeSeconds);
        video.onseeked = resolve;
        video.src = window.preview.adapters.files.getUri(path);
      });
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext("2d").drawImage(video, 0, 0);
      const blob = await canvas.convertToBlob();
      return new Uint8Array(await blob.arrayBuffer());
    },
    [videoPath, timeMs / 1000],
  );
  return Buffer.from(pngBytes);
}

const decodeVideoFrame = async (page, capture, timeMs) =>
  decodeImage(await readVideoFrame(page, capture.filePath, timeMs));

module.exports = { decodeImage, decodeVideoFrame, probeVideo, readVideoFrame };
