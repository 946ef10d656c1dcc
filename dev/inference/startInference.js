import faceUrl from "../../assets/models/blazeface-short-range.tflite";
import bodyUrl from "../../assets/models/movenet-lightning.tflite";
import counterUrl from "../../assets/models/movenet-multipose.tflite";
import { callRemote } from "../preview/remoteCalls";
import { waitForTimeout } from "../preview/waitForTimeout";

const MIN_INTERVAL_MS = 100;
const MODEL_URLS = { body: bodyUrl, counter: counterUrl, face: faceUrl };

let worker;

/**
 * Runs the real models on `readInput()`, which returns `{ imageData, threshold, aspectRatio }`, one
 * frame at a time and at most at 10 Hz. Returns a function that stops.
 */
export function startInference({ readInput, onPoseFrame, onError }) {
  worker ??= new Worker(new URL("./detectionWorker", window.location.href));
  let isRunning = true;

  function reportError(code, { message }) {
    if (isRunning) onError({ code, message });
  }

  async function processFrame() {
    const { imageData, threshold, aspectRatio } = readInput();
    const { data, width, height } = imageData;
    const image = { pixels: new Uint8Array(data.buffer), width, height };
    const parameters = { t: Date.now(), threshold, aspectRatio };
    const request = { image, parameters };
    const poseFrame = await callRemote(worker, "detectPoses", request, [
      data.buffer,
    ]);
    if (isRunning) onPoseFrame(poseFrame);
  }

  async function processFrames() {
    while (isRunning) {
      await Promise.all([
        processFrame().catch((error) => reportError("frame", error)),
        waitForTimeout(MIN_INTERVAL_MS),
      ]);
    }
  }

  callRemote(worker, "startDetector", { modelUrls: MODEL_URLS }).then(
    processFrames,
    (error) => reportError("model", error),
  );
  return () => {
    isRunning = false;
  };
}
