import { useEffect } from "react";
import { startDetector } from "./analysisPipeline";
import { loadModels } from "./loadModels";
import { useLatestRef } from "./useLatestRef";

/**
 * Loads the models and starts detection. Loading blocks the JavaScript thread, so it waits for
 * `isCameraRunning`, which lets the preview appear first.
 */
export function useDetector(isCameraRunning, onError) {
  const onErrorRef = useLatestRef(onError);

  useEffect(() => {
    if (!isCameraRunning) return undefined;
    let isCurrent = true;
    loadModels()
      .then(startDetector)
      .catch((error) => {
        const message = error?.message ?? String(error);
        if (isCurrent) onErrorRef.current({ code: "model", message });
      });
    return () => {
      isCurrent = false;
    };
  }, [isCameraRunning, onErrorRef]);
}
