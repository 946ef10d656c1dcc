import { fakeThreads } from "./threads";
import { markAsHost } from "./workletRuntime";

/** A test that emits frames sets `models` to `{ body, counter, face }`, each with `runSync`. */
export const fakeTflite = {};

export async function loadTensorflowModel(name, delegate = "default") {
  if (delegate !== "default")
    throw new Error(`Unsupported delegate: ${delegate}`);
  if (fakeTflite.loadError) throw fakeTflite.loadError;
  fakeTflite.loadedNames.push(name);
  return markAsHost({
    runSync(inputs) {
      if (
        inputs.some((input) => input.byteLength !== input.buffer.byteLength)
      ) {
        throw new Error("An input is a subarray");
      }
      fakeTflite.threadNames.add(fakeThreads.getCurrentName());
      return fakeTflite.models[name].runSync(inputs);
    },
  });
}

export function resetTflite() {
  Object.assign(fakeTflite, {
    models: null,
    loadError: null,
    loadedNames: [],
    threadNames: new Set(),
  });
}
