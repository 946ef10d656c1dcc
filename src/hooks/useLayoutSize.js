import { useCallback, useState } from "react";

/** Returns `[{ width, height }, onLayout]`. The size is `initialSize` until the first layout. */
export function useLayoutSize(initialSize = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another may be laid out at zero size.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
