import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import { copyAudioTrack } from "@/services/media/copyAudioTrack";
import { probeVideo } from "@/services/media/probeVideo";
import { trimVideo } from "@/services/media/trimVideo";
import { withVideoInput } from "@/services/media/withVideoInput";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeMp4 } from "../../dev/adapters/fakeMedia";

const RECORDING_MS = 5000;
const AUDIO_PACKET_MS = 20;

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

async function readTrack(track) {
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets())
    packets.push(packet);
  return { packets, decoderConfig: await track.getDecoderConfig() };
}

/** The payload of an audio packet is its time in the recording, which identifies it in a copy. */
function createAudioPacket(timeMs) {
  const payload = new Uint8Array(Int32Array.of(timeMs).buffer);
  return new EncodedPacket(
    payload,
    "key",
    timeMs / 1000,
    AUDIO_PACKET_MS / 1000,
  );
}

/** Writes `recording.mp4`: landscape with a rotation, and a key frame each second from `videoStartMs`. */
async function writeRecording({ videoStartMs = 0, audioStartMs = 0 }) {
  adapters.files.writeBytes(
    "template.mp4",
    await createFakeMp4({
      durationMs: RECORDING_MS,
      width: 1920,
      height: 1080,
      hasAudio: true,
    }),
  );
  const [video, audio] = await withVideoInput(
    adapters,
    "template.mp4",
    async (input) => Promise.all((await input.getTracks()).map(readTrack)),
  );

  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const videoSource = new EncodedVideoPacketSource("avc");
  const audioSource = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(videoSource, { rotation: 90 });
  output.addAudioTrack(audioSource);
  await output.start();
  for (const packet of video.packets) {
    const timestamp = packet.timestamp + videoStartMs / 1000;
    await videoSource.add(packet.clone({ timestamp }), {
      decoderConfig: video.decoderConfig,
    });
  }
  for (
    let timeMs = audioStartMs;
    timeMs < RECORDING_MS;
    timeMs += AUDIO_PACKET_MS
  )
    await audioSource.add(createAudioPacket(timeMs), {
      decoderConfig: audio.decoderConfig,
    });
  await output.finalize();
  adapters.files.writeBytes("recording.mp4", new Uint8Array(target.buffer));
}

/** Adds the audio of `sourcePath` to a silent export. Returns `{ recordedMs, outputMs }` of each packet. */
async function exportAudio({ sourcePath, sourceStartMs, durationMs }) {
  adapters.files.writeBytes("silent.mp4", await createFakeMp4({ durationMs }));
  await copyAudioTrack(adapters, {
    videoPath: "silent.mp4",
    sourcePath,
    sourceStartMs,
    durationMs,
    outputPath: "export.mp4",
  });
  const { packets } = await withVideoInput(
    adapters,
    "export.mp4",
    async (input) => readTrack(await input.getPrimaryAudioTrack()),
  );
  return packets.map(({ data, timestamp }) => ({
    recordedMs: new Int32Array(data.slice().buffer)[0],
    outputMs: Math.round(timestamp * 1000),
  }));
}

function exportRecordingAudio() {
  return exportAudio({
    sourcePath: "recording.mp4",
    sourceStartMs: 0,
    durationMs: RECORDING_MS,
  });
}

function trimRecording(startMs, endMs) {
  return trimVideo(adapters, {
    sourcePath: "recording.mp4",
    startMs,
    endMs,
    outputPath: "clip.mp4",
  });
}

async function exportClipAudio(startMs, endMs) {
  return exportAudio({
    sourcePath: "clip.mp4",
    sourceStartMs: await trimRecording(startMs, endMs),
    durationMs: endMs - startMs,
  });
}

/** Returns the distinct differences between a packet's time in the recording and in the output. */
function listOffsetsMs(packets) {
  return [
    ...new Set(
      packets.map(({ recordedMs, outputMs }) => recordedMs - outputMs),
    ),
  ];
}

// iOS writes frames from before the start into the file, and activates its microphone after the start.
describe.each([
  ["both tracks start at 0", {}],
  ["audio has priming packets before 0", { audioStartMs: -40 }],
  ["audio starts late", { audioStartMs: 300 }],
  ["video has frames before 0", { videoStartMs: -50 }],
  ["video starts late", { videoStartMs: 70 }],
])("when %s", (_, trackStarts) => {
  beforeEach(() => writeRecording(trackStarts));

  test("an export keeps the time of every audio packet", async () => {
    expect(listOffsetsMs(await exportRecordingAudio())).toEqual([0]);
  });

  test("a clip from the start keeps the time of every audio packet", async () => {
    expect(listOffsetsMs(await exportClipAudio(0, 1500))).toEqual([0]);
  });

  test("a clip that starts between key frames shifts every audio packet by its start", async () => {
    expect(listOffsetsMs(await exportClipAudio(2510, 4000))).toEqual([2510]);
  });
});

test("a clip has only the audio packets that start within it", async () => {
  await writeRecording({});
  const packets = await exportClipAudio(2510, 3990);
  expect([packets[0].recordedMs, packets.at(-1).recordedMs]).toEqual([
    2520, 3980,
  ]);
});

test("trimVideo returns the distance from the preceding key frame", async () => {
  await writeRecording({ videoStartMs: 70 });
  expect(await trimRecording(2510, 4000)).toBe(440);
});

test("trimVideo keeps the rotation", async () => {
  await writeRecording({});
  await trimRecording(2510, 4000);
  expect(await probeVideo(adapters, "clip.mp4")).toMatchObject({
    width: 1080,
    height: 1920,
  });
});
