import fs from "node:fs";
import path from "node:path";
import { TextDecoder } from "node:util";

import { buildSync } from "esbuild";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const WASM_DIRECTORY = path.join(
  path.dirname(require.resolve("@litertjs/core/package.json")),
  "wasm",
);
const RUNTIME_ENTRY = `
  export { loadLiteRt } from "@litertjs/core";
  export { createLiteRtModel } from "./dev/inference/createLiteRtModel";
`;

let runtimePromise;

/** Evaluates `source` with the entries of `scope` as its variables, and returns its variable `resultName`. */
function evaluateScript(source, scope, resultName) {
  const runScript = new Function(
    ...Object.keys(scope),
    `${source}\nreturn ${resultName};`,
  );
  return runScript(...Object.values(scope));
}

function printRuntimeError(line) {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

/** Returns the web worker globals that LiteRT.js uses to load its Emscripten script. */
function createWorkerScope() {
  const self = { Module: { printErr: printRuntimeError } };
  function importScripts(scriptPath) {
    // Node's TextDecoder is injected because Expo's polyfill, which Jest installs, rejects utf-16le.
    self.ModuleFactory = evaluateScript(
      fs.readFileSync(scriptPath, "utf8"),
      {
        require,
        __dirname: WASM_DIRECTORY,
        __filename: scriptPath,
        TextDecoder,
      },
      "ModuleFactory",
    );
  }
  // loadLiteRt always probes for WebGPU and warns that Node lacks it.
  return { self, importScripts, console: { ...console, warn() {} } };
}

async function loadRuntime() {
  // LiteRT.js ships only as an ES module for browsers. As a bundle it runs under both Jest and tsx,
  // and receives its worker globals without a change to globalThis.
  const { outputFiles } = buildSync({
    stdin: { contents: RUNTIME_ENTRY, resolveDir: PROJECT_DIRECTORY },
    bundle: true,
    globalName: "runtime",
    write: false,
  });
  const runtime = evaluateScript(
    outputFiles[0].text,
    createWorkerScope(),
    "runtime",
  );
  await runtime.loadLiteRt(WASM_DIRECTORY);
  return runtime;
}

async function loadModel(fileName) {
  runtimePromise ??= loadRuntime();
  const { createLiteRtModel } = await runtimePromise;
  return createLiteRtModel(
    fs.readFileSync(path.join(PROJECT_DIRECTORY, "assets/models", fileName)),
  );
}

/** Loads the three bundled models with LiteRT.js, as the `models` argument of `detectPoses`. */
export async function loadNodeModels() {
  return {
    body: await loadModel("movenet-lightning.tflite"),
    counter: await loadModel("movenet-multipose.tflite"),
    face: await loadModel("blazeface-short-range.tflite"),
  };
}
