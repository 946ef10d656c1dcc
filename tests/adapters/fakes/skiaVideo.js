// A fake of @azzapp/react-native-skia-video. Every file decodes as `fakeCodecs.source`.
import { Skia } from "@shopify/react-native-skia";
import { Platform } from "react-native";
import { createFakeMp4 } from "../../../dev/adapters/fakeMedia";
import { assertVideoFile, fakeDisk } from "./disk";
import { readSkiaImage } from "./pixels";
import { fakeSkia } from "./skia";
import { fakeThreads } from "./threads";
import { markAsHost } from "./workletRuntime";

const IS_ANDROID = Platform.OS === "android";

export const fakeCodecs = {};
let scopeDepth = 0;

function enterScope(callback) {
  scopeDepth += 1;
  callback();
  scopeDepth -= 1;
}

function assertThreadIsPrepared() {
  if (scopeDepth === 0)
    throw new Error("Call outside a JNI scope or autorelease pool");
  if (
    IS_ANDROID &&
    !fakeSkia.threadsWithGpuContext.has(fakeThreads.getCurrentName())
  ) {
    throw new Error("No current EGL context");
  }
}

/** Upright, a frame has a blue top half and a bottom half whose red value is 8 × its index, modulo 256. */
function drawSourceFrame(canvas, frameIndex) {
  const { width, height } = fakeCodecs.source;
  canvas.clear(Skia.Color(`rgb(${(frameIndex * 8) % 256}, 0, 0)`));
  const paint = Skia.Paint();
  paint.setColor(Skia.Color("blue"));
  const topHalf = IS_ANDROID
    ? { width, height: height / 2 }
    : { width: height / 2, height: width };
  canvas.drawRect({ x: 0, y: 0, ...topHalf }, paint);
}

function createExtractor({ items: [{ id, path, startTime, duration }] }) {
  const { width, height, frameRate, durationMs } = fakeCodecs.source;
  // Android turns frames upright; iOS reports the track's rotation.
  const layout = IS_ANDROID
    ? { width, height, rotation: 0 }
    : { width: height, height: width, rotation: 90 };
  const surface = Skia.Surface.Make(layout.width, layout.height);
  // Android drops a frame that begins before startTime.
  const firstIndex = (IS_ANDROID ? Math.ceil : Math.floor)(
    startTime * frameRate,
  );
  const lastIndex =
    Math.ceil(Math.min(startTime + duration, durationMs / 1000) * frameRate) -
    1;

  const extractor = {
    start() {
      assertThreadIsPrepared();
      assertVideoFile(path);
    },
    decodeCompositionFrames(time) {
      assertThreadIsPrepared();
      if (firstIndex > lastIndex) return {};
      const frameIndex = Math.floor((startTime + time) * frameRate);
      drawSourceFrame(
        surface.getCanvas(),
        Math.min(Math.max(frameIndex, firstIndex), lastIndex),
      );
      return { [id]: { texture: { surface }, ...layout } };
    },
    dispose() {
      fakeCodecs.openCodecs.delete(extractor);
      surface.dispose();
    },
  };
  fakeCodecs.openCodecs.add(extractor);
  return extractor;
}

function getValidEncoderConfigurations(width, height, frameRate, bitRate) {
  const { androidEncoders } = fakeCodecs;
  if (
    androidEncoders.some(
      ({ alignment }) => width % alignment || height % alignment,
    )
  ) {
    throw new Error("IllegalArgumentException: unsupported size");
  }
  return androidEncoders
    .filter(({ maxPixelCount }) => width * height <= maxPixelCount)
    .map(({ encoderName, hardwareAccelerated }) => ({
      encoderName,
      hardwareAccelerated,
      width,
      height,
      frameRate,
      bitRate,
    }));
}

function assertEncoderOptions({ outPath, width, height, encoderName }) {
  if (!IS_ANDROID && fakeDisk.isFile(outPath))
    throw new Error(`File exists: ${outPath}`);
  const hasEncoderName = (entry) => entry.encoderName === encoderName;
  if (
    IS_ANDROID &&
    !getValidEncoderConfigurations(width, height).some(hasEncoderName)
  ) {
    throw new Error(`Invalid encoderName: ${encoderName}`);
  }
}

/** Muxing is asynchronous here, so replies to the JavaScript thread are held until the file exists. */
async function writeOutput({ outPath, width, height, frameRate }, frameCount) {
  fakeThreads.blockThread("js");
  const durationMs = (frameCount * 1000) / frameRate;
  fakeDisk.writeFile(
    outPath,
    await createFakeMp4({ durationMs, width, height, frameRate }),
  );
  fakeThreads.unblockThread("js");
}

function createVideoEncoder(options) {
  const frames = [];
  const encoder = {
    prepare() {
      assertThreadIsPrepared();
      assertEncoderOptions(options);
      fakeDisk.writeFile(options.outPath, []);
    },
    encodeFrame(texture, time) {
      assertThreadIsPrepared();
      const snapshot = texture.surface.makeImageSnapshot();
      frames.push({ time, ...readSkiaImage(snapshot) });
      snapshot.dispose();
      fakeCodecs.onFrameEncoded(frames.length);
    },
    finishWriting: () => writeOutput(options, frames.length),
    dispose: () => fakeCodecs.openCodecs.delete(encoder),
  };
  fakeCodecs.openCodecs.add(encoder);
  fakeCodecs.outputs.push({ options, frames });
  return encoder;
}

export const __RNSkiaVideoPrivateAPI = markAsHost({
  createVideoEncoder,
  createVideoCompositionFramesExtractorSync: createExtractor,
  ...Platform.select({
    ios: { callInAutoreleasePool: markAsHost(enterScope) },
    android: {
      runWithJNIClassLoader: markAsHost(enterScope),
      getValidEncoderConfigurations,
    },
  }),
});

export function resetCodecs() {
  Object.assign(fakeCodecs, {
    source: { width: 180, height: 320, frameRate: 10, durationMs: 30000 },
    androidEncoders: [
      {
        encoderName: "software",
        hardwareAccelerated: false,
        alignment: 2,
        maxPixelCount: Infinity,
      },
      {
        encoderName: "hardware",
        hardwareAccelerated: true,
        alignment: 2,
        maxPixelCount: Infinity,
      },
    ],
    /** `{ options, frames }` of each encoder; a frame is an RGBA image with its `time` in seconds. */
    outputs: [],
    openCodecs: new Set(),
    onFrameEncoded: () => {},
  });
}
