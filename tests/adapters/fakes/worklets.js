// A fake of the runtime functions of react-native-worklets.
import { jsThread } from "./threads";
import { createRuntime, markAsHost } from "./workletRuntime";

export function createWorkletRuntime({ name }) {
  return createRuntime(name);
}

export function scheduleOnRuntime(runtime, worklet, ...args) {
  const [importedWorklet, ...importedArgs] = runtime.importValue([
    worklet,
    ...args,
  ]);
  runtime.postTask(() => importedWorklet(...importedArgs));
}

/** As on a phone, buffers and errors arrive as plain objects. */
export const scheduleOnRN = markAsHost((remoteFunction, ...args) => {
  const json = JSON.stringify(args);
  jsThread.postTask(() => remoteFunction.original(...JSON.parse(json)));
});

export function createSynchronizable(initialValue) {
  let value = initialValue;
  return markAsHost({
    getBlocking: () => value,
    setBlocking(nextValue) {
      value = nextValue;
    },
  });
}
