import { loadTensorflowModel } from "react-native-fast-tflite";
import faceAsset from "../../../assets/models/blazeface-short-range.tflite";
import bodyAsset from "../../../assets/models/movenet-lightning.tflite";
import counterAsset from "../../../assets/models/movenet-multipose.tflite";

/** The GPU, Core ML and NNAPI delegates do not fall back to the CPU for an unsupported operator. */
const CPU_DELEGATE = "default";

let modelsPromise = null;

async function loadAllModels() {
  const [body, counter, face] = await Promise.all(
    [bodyAsset, counterAsset, faceAsset].map((asset) =>
      loadTensorflowModel(asset, CPU_DELEGATE),
    ),
  );
  return { body, counter, face };
}

/** Resolves with `{ body, counter, face }`, loaded once per process. A call after a failure retries. */
export function loadModels() {
  modelsPromise ??= loadAllModels().catch((error) => {
    modelsPromise = null;
    throw error;
  });
  return modelsPromise;
}
