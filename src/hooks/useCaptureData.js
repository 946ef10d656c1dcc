import { useCallback } from "react";
import { useAsyncValue } from "./useAsyncValue";
import { useServices } from "./useServices";

/**
 * Loads `readData(adapters, capture, argument)` once for a stable `readData` and `argument`, and not again
 * when the capture is renamed. A null `captureId` loads null. Returns `{ status, value }`.
 */
export function useCaptureData(readData, captureId, argument) {
  const { adapters, library } = useServices();
  return useAsyncValue(
    useCallback(
      async () =>
        captureId &&
        readData(adapters, library.findCapture(captureId), argument),
      [adapters, library, readData, captureId, argument],
    ),
  );
}
