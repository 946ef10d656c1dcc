import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

const decodeBase64 = (text) =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** A JPEG of one black pixel. */
export const FAKE_JPEG = decodeBase64(
  "/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AN//Z",
);

const AVC_CONFIG = {
  codec: "avc1.42c00a",
  description: decodeBase64("AULACv/hAAdnQsAK+EGiAQAEaM44gA=="),
};
const AAC_CONFIG = {
  codec: "mp4a.40.2",
  sampleRate: 48000,
  numberOfChannels: 1,
  description: Uint8Array.of(0x11, 0x88),
};
// Length-prefixed NAL units that hold only the start of an IDR and a non-IDR slice header.
const VIDEO_PAYLOADS = {
  key: Uint8Array.of(0, 0, 0, 2, 0x65, 0x88),
  delta: Uint8Array.of(0, 0, 0, 2, 0x41, 0x9a),
};
const AUDIO_PAYLOAD = Uint8Array.of(0x01, 0x18, 0x20, 0x07);

/** Returns an MP4 that can be demuxed but not decoded, with one key frame per second. */
export async function createFakeMp4({
  durationMs,
  width = 1080,
  height = 1440,
  frameRate = 10,
  rotation = 0,
  hasAudio = false,
}) {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const videoSource = new EncodedVideoPacketSource("avc");
  const audioSource = hasAudio ? new EncodedAudioPacketSource("aac") : null;
  output.addVideoTrack(videoSource, { rotation });
  if (audioSource) output.addAudioTrack(audioSource);
  await output.start();

  const frameCount = Math.max(1, Math.round((durationMs / 1000) * frameRate));
  for (let index = 0; index < frameCount; index++) {
    const type = index % Math.round(frameRate) === 0 ? "key" : "delta";
    const timestamp = index / frameRate;
    await videoSource.add(
      new EncodedPacket(VIDEO_PAYLOADS[type], type, timestamp, 1 / frameRate),
      {
        decoderConfig: {
          ...AVC_CONFIG,
          codedWidth: width,
          codedHeight: height,
        },
      },
    );
    await audioSource?.add(
      new EncodedPacket(AUDIO_PAYLOAD, "key", timestamp, 1 / frameRate),
      { decoderConfig: AAC_CONFIG },
    );
  }
  await output.finalize();
  return new Uint8Array(target.buffer);
}
