import { useCallback, useEffect } from "react";
import { useAsyncValue } from "./useAsyncValue";
import { useServices } from "./useServices";
import { useStore } from "./useStore";

/** Returns `{ capture, state }`. `state` is "loading", "notFound", "processing", "failed", "fileMissing" or "ready". */
export function useCapture(captureId) {
  const { adapters, library } = useServices();
  const capture = useStore(library.store, () => library.findCapture(captureId));
  const isSearching = useStore(
    library.store,
    ({ hasMore, hasLoadError }) => hasMore && !hasLoadError,
  );

  useEffect(() => {
    library.loadCapturesUntil(() => library.findCapture(captureId));
  }, [library, captureId]);

  const filePath = capture?.status === "ready" ? capture.filePath : null;
  const fileSize = useAsyncValue(
    useCallback(
      async () => filePath && adapters.files.getFileSize(filePath),
      [adapters, filePath],
    ),
  );

  if (!capture) return { capture, state: isSearching ? "loading" : "notFound" };
  if (capture.status === "recording")
    return { capture: undefined, state: "loading" };
  if (capture.status !== "ready") return { capture, state: capture.status };
  if (fileSize.status === "loading") return { capture, state: "loading" };
  return { capture, state: fileSize.value ? "ready" : "fileMissing" };
}
