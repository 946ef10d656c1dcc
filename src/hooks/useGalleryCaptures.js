import { useCallback, useEffect, useMemo, useState } from "react";
import { useServices } from "./useServices";
import { useStore } from "./useStore";

const PAGE_SIZE = 36;

function selectListedCaptures(captures, filter) {
  return captures.filter(
    ({ status, kind }) =>
      status !== "recording" && (filter === "all" || kind === filter),
  );
}

/** Returns the newest captures of the kind `filter` (or "all"), one page more for each `loadMoreCaptures()`. */
export function useGalleryCaptures(filter) {
  const { library } = useServices();
  const {
    captures: loadedCaptures,
    hasMore,
    hasLoadError,
  } = useStore(library.store);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const captures = useMemo(
    () => selectListedCaptures(loadedCaptures, filter).slice(0, limit),
    [loadedCaptures, filter, limit],
  );

  const loadCaptures = useCallback(() => {
    library.loadCapturesUntil(
      (loaded) => selectListedCaptures(loaded, filter).length >= limit,
    );
  }, [library, filter, limit]);
  // A deletion shortens the list, which is then refilled from the next page.
  useEffect(loadCaptures, [loadCaptures, captures.length]);

  function loadMoreCaptures() {
    setLimit(captures.length + PAGE_SIZE);
    if (hasLoadError) loadCaptures();
  }

  return {
    captures,
    hasLoadError,
    isLoading: hasMore && !hasLoadError,
    hasAnyCapture: loadedCaptures.some(({ status }) => status !== "recording"),
    retryLoading: loadCaptures,
    loadMoreCaptures,
  };
}
