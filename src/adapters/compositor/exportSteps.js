import { callInNativeScope } from "./nativeVideo";
import { renderVideo } from "./renderVideo";

// Only the JavaScript thread can read files. An export therefore runs in steps, and between them its
// suspended generator, with the open decoder and encoder, is a global of the worker's runtime.

/**
 * Resumes the export with the requested chunk. Returns `{ chunkIndex }` when it needs another one,
 * or `{ isComplete }` when it has ended.
 */
export function resumeExport(chunkText) {
  "worklet";
  const generator = globalThis.suspendedExport;
  globalThis.suspendedExport = null;

  let input = chunkText;
  const advanceGenerator = () => generator.next(input);
  while (true) {
    const { done, value } = callInNativeScope(advanceGenerator);
    if (done) return { isComplete: value };
    if (value?.chunkIndex !== undefined) {
      globalThis.suspendedExport = generator;
      return value;
    }
    input = value;
  }
}

/** Starts `renderVideo` and returns as `resumeExport` does. */
export function startExport(job, inputs) {
  "worklet";
  globalThis.suspendedExport = renderVideo(job, inputs);
  return resumeExport();
}
