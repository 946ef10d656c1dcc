import { BufferSource, Input, MP4, VideoSampleSink } from "mediabunny";
import { createContext, readSkiaImage } from "../preview/pixels";

const getEndTimeMs = (sample) =>
  Math.round((sample.timestamp + sample.duration) * 1000);

/** Opens the MP4 in `bytes` for decoding at non-decreasing times from `startMs`. */
export async function openVideoDecoder(bytes, startMs) {
  const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
  const track = await input.getPrimaryVideoTrack();
  const context = createContext(track.displayWidth, track.displayHeight);
  const samples = new VideoSampleSink(track).samples(startMs / 1000);
  let decodedUntilMs = -Infinity;

  return {
    /** Resolves with the frame shown at `timeMs`, or with the last frame after the end. */
    async decodeFrame(timeMs) {
      while (decodedUntilMs <= Math.round(timeMs)) {
        const { value: sample, done } = await samples.next();
        if (done) break;
        decodedUntilMs = getEndTimeMs(sample);
        sample.draw(context, 0, 0);
        sample.close();
      }
      return { image: readSkiaImage(context), rotation: 0 };
    },
    async close() {
      await samples.return();
    },
  };
}
