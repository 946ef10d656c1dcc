import { EncodedPacketSink } from "mediabunny";
import { copyPackets } from "./copyPackets";
import { withVideoInput } from "./withVideoInput";

/**
 * Copies `startMs` to `endMs` of a video without re-encoding, widened to the enclosing key frames.
 * Returns the position of `startMs` in the output, in milliseconds.
 */
export function trimVideo(
  adapters,
  { sourcePath, startMs, endMs, outputPath },
) {
  return withVideoInput(adapters, sourcePath, async (input) => {
    const videoTrack = await input.getPrimaryVideoTrack();
    const keyPacket = await new EncodedPacketSink(videoTrack).getKeyPacket(
      startMs / 1000,
    );
    const startSeconds = keyPacket?.timestamp ?? 0;
    const tracks = [videoTrack, await input.getPrimaryAudioTrack()].filter(
      Boolean,
    );
    const ranges = tracks.map((track) => ({
      track,
      startSeconds,
      endSeconds: endMs / 1000,
    }));
    await copyPackets(adapters, { ranges, outputPath });
    return Math.round(startMs - startSeconds * 1000);
  });
}
