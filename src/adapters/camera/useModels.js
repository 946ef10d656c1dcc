import { useEffect, useState } from "react";
import { loadModels } from "./loadModels";
import { useLatestRef } from "./useLatestRef";

/**
 * Returns the models, or null until they load. Loading blocks the JavaScript thread, so it waits
 * for `isEnabled`, which lets the preview appear first.
 */
export function useModels(isEnabled, onError) {
  const [models, setModels] = useState(null);
  const onErrorRef = useLatestRef(onError);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    loadModels().then(
      (loadedModels) => isCurrent && setModels(loadedModels),
      (error) =>
        isCurrent &&
        onErrorRef.current({
          code: "model",
          message: error?.message ?? String(error),
        }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, onErrorRef]);

  return models;
}
