import { useEffect } from "react";
import { hasRemovableOriginal } from "@/services/library/createCaptureActions";
import { useServices } from "./useServices";
import { useStore } from "./useStore";

function sumField(captures, name) {
  return captures.reduce((sum, capture) => sum + capture[name], 0);
}

/** Returns the bytes that all captures use, or null until every row is loaded. */
export function useStorageUsage() {
  const { library } = useServices();
  const captures = useStore(library.store, (state) =>
    state.hasMore ? null : state.captures,
  );

  useEffect(() => {
    library.loadAllCaptures();
  }, [library]);

  if (!captures) return null;
  return {
    mediaBytes: sumField(captures, "mediaBytes"),
    sourceBytes: sumField(captures, "sourceBytes"),
    removableBytes: sumField(
      captures.filter(hasRemovableOriginal),
      "sourceBytes",
    ),
  };
}
