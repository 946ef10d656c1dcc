import { copyPackets } from "./copyPackets";
import { withVideoInput } from "./withVideoInput";

/** Combines the video of `videoPath` with `durationMs` of the audio of `sourcePath` from `sourceStartMs`. */
export function copyAudioTrack(
  adapters,
  { videoPath, sourcePath, sourceStartMs, durationMs, outputPath, signal },
) {
  return withVideoInput(adapters, videoPath, (videoInput) =>
    withVideoInput(adapters, sourcePath, async (sourceInput) => {
      const ranges = [
        {
          track: await videoInput.getPrimaryVideoTrack(),
          startSeconds: 0,
          endSeconds: Infinity,
        },
        {
          track: await sourceInput.getPrimaryAudioTrack(),
          startSeconds: sourceStartMs / 1000,
          endSeconds: (sourceStartMs + durationMs) / 1000,
        },
      ];
      await copyPackets(adapters, { ranges, outputPath, signal });
    }),
  );
}
