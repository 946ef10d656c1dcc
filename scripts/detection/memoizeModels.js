import { createHash } from "node:crypto";

function memoizeModel(model) {
  const outputsByHash = new Map();
  function runSync(inputs) {
    const hash = createHash("sha1").update(inputs[0]).digest("base64");
    if (!outputsByHash.has(hash)) {
      outputsByHash.set(
        hash,
        model.runSync(inputs).map((output) => output.slice()),
      );
    }
    return outputsByHash.get(hash);
  }
  return { runSync };
}

/** Wraps each model to skip inference on a repeated input, which is most updates on a still image. */
export function memoizeModels({ body, counter, face }) {
  return {
    body: memoizeModel(body),
    counter: memoizeModel(counter),
    face: memoizeModel(face),
  };
}
