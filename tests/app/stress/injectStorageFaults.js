import { waitForClock } from "../support/addLatency";

const MAX_DELAY_MS = 20;
const ASYNC_FUNCTION_NAMES = {
  files: [
    "listDirectory",
    "createDirectory",
    "getFileSize",
    "getFreeBytes",
    "readText",
    "writeText",
    "copyFile",
    "moveEntry",
    "deleteEntry",
  ],
  keyValueStore: [
    "getItem",
    "setItem",
    "multiGet",
    "multiRemove",
    "getAllKeys",
  ],
  compositor: ["exportPhoto", "createVideoThumbnail", "extractVideoFrame"],
  photoLibrary: ["saveFile"],
};

/**
 * Delays each asynchronous storage call at random, so that concurrent work interleaves.
 * Returns `setFailureRate(fraction)`, which makes that fraction of the calls reject.
 */
export function injectStorageFaults(adapters, getRandom) {
  let failureRate = 0;
  for (const [adapterName, names] of Object.entries(ASYNC_FUNCTION_NAMES)) {
    for (const name of names) {
      const callAdapter = adapters[adapterName][name];
      adapters[adapterName][name] = async (...callArguments) => {
        await waitForClock(Math.floor(getRandom() * MAX_DELAY_MS));
        if (getRandom() < failureRate)
          throw new Error(`injected failure of ${adapterName}.${name}`);
        return callAdapter(...callArguments);
      };
    }
  }
  return function setFailureRate(fraction) {
    failureRate = fraction;
  };
}
