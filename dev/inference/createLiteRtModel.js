import { loadAndCompile, Tensor } from "@litertjs/core";

/**
 * Compiles a .tflite file into an object with the `runSync` signature of a react-native-fast-tflite model.
 * `modelBytes` is a Uint8Array or an ArrayBuffer. `loadLiteRt` must have been called.
 */
export async function createLiteRtModel(modelBytes) {
  const model = await loadAndCompile(new Uint8Array(modelBytes), {
    accelerator: "wasm",
  });
  const inputShape = Array.from(model.getInputDetails()[0].shape);

  function runSync([inputData]) {
    const input = new Tensor(inputData, inputShape);
    let outputs = [];
    try {
      // The public model.run() is async. The call that it wraps is synchronous on wasm but not
      // public, so package.json pins the exact version of @litertjs/core.
      outputs = model.liteRtCompiledModel
        .run(0, [input.liteRtTensorBuffer])
        .map((buffer) => new Tensor(buffer));
      return outputs.map((output) => output.toTypedArray());
    } finally {
      [input, ...outputs].forEach((tensor) => tensor.delete());
    }
  }

  return { runSync };
}
