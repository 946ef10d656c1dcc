import { useCallback, useState } from "react";

/** Holds a multi-selection. `selectedIds` is null outside selection mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);

  const toggleSelection = useCallback((id) => {
    setSelectedIds((ids) =>
      ids?.includes(id)
        ? ids.filter((other) => other !== id)
        : [...(ids ?? []), id],
    );
  }, []);
  const startSelection = useCallback(() => setSelectedIds([]), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  return { selectedIds, toggleSelection, startSelection, endSelection };
}
