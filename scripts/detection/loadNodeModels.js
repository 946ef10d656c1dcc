import fs from "node:fs";
import path from "node:path";
import { TextDecoder } from "node:util";

import { loadLiteRt } from "@litertjs/core";

import { createLiteRtModel } from "../../dev/inference/createLiteRtModel";

const MODEL_DIRECTORY = path.join(__dirname, "../../assets/models");
const WASM_DIRECTORY = path.join(
  path.dirname(require.resolve("@litertjs/core/package.json")),
  "wasm",
);

let runtimePromise;

/** Implements the web worker function with which LiteRT.js loads its Emscripten script. */
function importScripts(scriptPath) {
  // The script is CommonJS inside a "type": "module" package, so require() rejects it.
  const source = `${fs.readFileSync(scriptPath, "utf8")};return ModuleFactory;`;
  // Node's TextDecoder is injected because Expo's polyfill, which Jest installs, rejects utf-16le.
  const scope = {
    require,
    __dirname: WASM_DIRECTORY,
    __filename: scriptPath,
    TextDecoder,
  };
  const evaluateScript = new Function(...Object.keys(scope), source);
  globalThis.ModuleFactory = evaluateScript(...Object.values(scope));
}

function printRuntimeError(line) {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

async function loadRuntime() {
  globalThis.self ??= globalThis;
  globalThis.importScripts = importScripts;
  globalThis.Module = { printErr: printRuntimeError };
  // loadLiteRt always probes for WebGPU, which Node lacks, and has no option against the warning.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
    delete globalThis.importScripts;
  }
}

function loadModel(fileName) {
  return createLiteRtModel(
    fs.readFileSync(path.join(MODEL_DIRECTORY, fileName)),
  );
}

/** Loads the three bundled models with LiteRT.js, as the `models` argument of `detectPoses`. */
export async function loadNodeModels() {
  runtimePromise ??= loadRuntime();
  await runtimePromise;
  return {
    body: await loadModel("movenet-lightning.tflite"),
    counter: await loadModel("movenet-multipose.tflite"),
    face: await loadModel("blazeface-short-range.tflite"),
  };
}
