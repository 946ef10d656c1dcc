const { BufferSource, EncodedPacketSink, Input, MP4 } = require("mediabunny");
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

const openVideo = (buffer) =>
  new Input({ formats: [MP4], source: new BufferSource(buffer) });

async function probeVideo(buffer) {
  const input = openVideo(buffer);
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

/** Resolves with the decoder input of the frame at `timeMs`: every chunk from the preceding key frame. */
async function readFrameChunks(buffer, timeMs) {
  const track = await openVideo(buffer).getPrimaryVideoTrack();
  const sink = new EncodedPacketSink(track);
  const keyPacket = await sink.getKeyPacket(timeMs / 1000);
  const framePacket = await sink.getPacket(timeMs / 1000);
  const endPacket = (await sink.getNextPacket(framePacket)) ?? undefined;
  const chunks = [];
  for await (const packet of sink.packets(keyPacket, endPacket)) {
    const { type, data, microsecondTimestamp } = packet;
    chunks.push({ type, data, timestamp: microsecondTimestamp });
  }
  const { codec, description, colorSpace } = await track.getDecoderConfig();
  return { config: { codec, description, colorSpace }, chunks };
}

/** Runs in the page. Resolves with the frame of the last chunk as PNG bytes. */
async function decodeLastChunk({ config, chunks }) {
  let canvas;
  const decoder = new VideoDecoder({
    output(frame) {
      if (frame.timestamp === chunks.at(-1).timestamp) {
        canvas = new OffscreenCanvas(frame.displayWidth, frame.displayHeight);
        canvas.getContext("2d").drawImage(frame, 0, 0);
      }
      frame.close();
    },
    error: reportError,
  });
  decoder.configure(config);
  for (const chunk of chunks) decoder.decode(new EncodedVideoChunk(chunk));
  await decoder.flush();
  decoder.close();
  const blob = await canvas.convertToBlob();
  return new Uint8Array(await blob.arrayBuffer());
}

/**
 * Resolves with the frame of the MP4 in `buffer` at `timeMs`, as decodeImage does. It uses WebCodecs
 * in `page`, because a video element can still draw a blank frame when its `seeked` event fires.
 */
async function decodeVideoFrame(page, buffer, timeMs) {
  const decoderInput = await readFrameChunks(buffer, timeMs);
  return decodeImage(await page.evaluate(decodeLastChunk, decoderInput));
}

module.exports = { decodeImage, decodeVideoFrame, probeVideo };
