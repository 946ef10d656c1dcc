import { withVideoInput } from "./withVideoInput";

const FRAME_RATE_SAMPLE_COUNT = 300;

/** Returns the upright size, mean frame rate and duration of a video. Rejects when it is unreadable. */
export function probeVideo(adapters, path) {
  return withVideoInput(adapters, path, async (input) => {
    const videoTrack = await input.getPrimaryVideoTrack();
    const packetStats = await videoTrack?.computePacketStats(
      FRAME_RATE_SAMPLE_COUNT,
    );
    if (!packetStats?.packetCount)
      throw new Error(`no video packets in path=${path}`);
    return {
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      frameRate: packetStats.averagePacketRate,
      durationMs: Math.round((await videoTrack.computeDuration()) * 1000),
      hasAudio: (await input.getPrimaryAudioTrack()) !== null,
    };
  });
}
