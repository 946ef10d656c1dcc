// Runs detectPoses in a web worker.
import { loadLiteRt } from "@litertjs/core";
import { createDetectorState, detectPoses } from "@/detection/detectPoses";
import { serveCalls } from "../preview/remoteCalls";
import { createLiteRtModel } from "./createLiteRtModel";

// startPreview.js copies the runtime here.
const RUNTIME_URL = "/dist/litert/";

let modelsPromise;
let detectorState;

async function loadModels(modelUrls) {
  // Emscripten otherwise resolves the .wasm file against the URL of this worker.
  self.Module = { locateFile: (fileName) => RUNTIME_URL + fileName };
  await loadLiteRt(RUNTIME_URL);
  const models = {};
  for (const [name, url] of Object.entries(modelUrls)) {
    const response = await fetch(url);
    models[name] = await createLiteRtModel(await response.arrayBuffer());
  }
  return models;
}

serveCalls(self, {
  async startDetector({ modelUrls }) {
    detectorState = createDetectorState();
    modelsPromise ??= loadModels(modelUrls);
    await modelsPromise;
  },
  async detectPoses({ image, parameters }) {
    return detectPoses(await modelsPromise, image, detectorState, parameters);
  },
});
