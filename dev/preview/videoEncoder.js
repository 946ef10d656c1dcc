import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  VideoSample,
  VideoSampleSource,
} from "mediabunny";

const VIDEO_ENCODING = { codec: "avc", bitrate: 2e6, keyFrameInterval: 1 };
// Chromium has no AAC encoder.
const AUDIO_ENCODING = { codec: "opus", bitrate: 32e3 };
const SAMPLE_RATE = 48000;
const TONE_FREQUENCY_HZ = 440;
const TONE_AMPLITUDE = 0.02;

function createToneSample({ timestamp, duration }) {
  const length = Math.round(duration * SAMPLE_RATE);
  const data = Float32Array.from({ length }, (_, index) => {
    const time = timestamp + index / SAMPLE_RATE;
    return TONE_AMPLITUDE * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * time);
  });
  return new AudioSample({
    data,
    timestamp,
    format: "f32",
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
  });
}

async function addSample(source, sample) {
  try {
    await source.add(sample);
  } finally {
    sample.close();
  }
}

/** Opens an H.264 MP4 in memory. With `hasAudio`, a test tone accompanies every frame. */
export async function openVideoEncoder({ width, height, frameRate, hasAudio }) {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const videoSource = new VideoSampleSource(VIDEO_ENCODING);
  const audioSource = hasAudio ? new AudioSampleSource(AUDIO_ENCODING) : null;
  output.addVideoTrack(videoSource, { frameRate });
  if (audioSource) output.addAudioTrack(audioSource);
  await output.start();

  return {
    async encodeFrame(rgbaPixels, timeMs) {
      const timing = { timestamp: timeMs / 1000, duration: 1 / frameRate };
      const format = { format: "RGBX", codedWidth: width, codedHeight: height };
      await addSample(
        videoSource,
        new VideoSample(rgbaPixels, { ...format, ...timing }),
      );
      if (audioSource) await addSample(audioSource, createToneSample(timing));
    },
    /** Resolves with the bytes of the file. */
    async finalize() {
      await output.finalize();
      return new Uint8Array(target.buffer);
    },
    async close() {
      if (output.state === "started") await output.cancel();
    },
  };
}
