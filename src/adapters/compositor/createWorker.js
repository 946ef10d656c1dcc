import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
} from "react-native-worklets";
import { callInNativeScope } from "./nativeVideo";

/** Returns a lazily started thread that runs worklets one at a time, in call order. */
export function createWorker(name) {
  let runtime = null;
  const pendingRejects = new Set();

  return {
    /** Resolves with `worklet(...args)`, which must be plain data: buffers do not survive the return. */
    runWorklet(worklet, ...args) {
      let rejectWithMessage;
      return new Promise((resolve, reject) => {
        rejectWithMessage = (message) => reject(new Error(message));
        pendingRejects.add(rejectWithMessage);
        runtime ??= createWorkletRuntime({ name });
        scheduleOnRuntime(runtime, () => {
          "worklet";
          // In a release build an uncaught error terminates the process.
          try {
            scheduleOnRN(
              resolve,
              callInNativeScope(() => worklet(...args)),
            );
          } catch (error) {
            scheduleOnRN(
              rejectWithMessage,
              `${name} failed: ${error?.message ?? error}`,
            );
          }
        });
      }).finally(() => pendingRejects.delete(rejectWithMessage));
    },

    /**
     * Rejects the pending calls and runs later ones on a new thread. Android's decoder can block
     * forever, and a blocked thread cannot be interrupted.
     */
    replaceThread() {
      runtime = null;
      pendingRejects.forEach((reject) => reject(`${name} timed out`));
    },
  };
}
