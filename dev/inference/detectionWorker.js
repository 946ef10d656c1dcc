// Runs detectPoses in a web worker. Each request carries the port for its response.
import { loadLiteRt } from "@litertjs/core";
import { createDetectorState, detectPoses } from "@/detection/detectPoses";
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

const HANDLERS = {
  async start({ modelUrls }) {
    detectorState = createDetectorState();
    modelsPromise ??= loadModels(modelUrls);
    await modelsPromise;
  },
  async detect({ image, parameters }) {
    return detectPoses(await modelsPromise, image, detectorState, parameters);
  },
};

self.onmessage = ({ data, ports: [port] }) =>
  HANDLERS[data.type](data).then(
    (result) => port.postMessage({ result }),
    (error) => port.postMessage({ errorMessage: String(error) }),
  );
