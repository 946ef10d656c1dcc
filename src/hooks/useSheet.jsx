import { useCallback, useState } from "react";

/** Holds a screen's one open sheet. `openSheet(Component, props)` renders it as `sheet`, with an `onClose` prop. */
export function useSheet() {
  const [current, setCurrent] = useState(null);
  const openSheet = useCallback(
    (Component, props) => setCurrent({ Component, props }),
    [],
  );
  const closeSheet = useCallback(() => setCurrent(null), []);
  const sheet = current && (
    <current.Component {...current.props} onClose={closeSheet} />
  );
  return { sheet, openSheet };
}
