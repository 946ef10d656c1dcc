// A fake of react-native-worklets-core. Its default context is the thread named "inference".
import { jsThread } from "./threads";
import { createRuntime, markAsHost } from "./workletRuntime";

const defaultRuntime = createRuntime("inference", { usesProxies: true });

function createCrossThreadCall(thread, callback) {
  return markAsHost((...args) => {
    const importedArgs = defaultRuntime.importValue(args);
    thread.postTask(() => callback(...importedArgs));
  });
}

export const Worklets = {
  createSharedValue: (value) => markAsHost({ value }),
  createRunOnJS: (callback) => createCrossThreadCall(jsThread, callback),
  defaultContext: {
    createRunAsync: (worklet) =>
      createCrossThreadCall(
        defaultRuntime,
        defaultRuntime.importValue(worklet),
      ),
  },
};
