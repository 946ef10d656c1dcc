import { useEffect, useState } from "react";

/** Returns the latest result of the memoised `getValue`, read every `intervalMs`. */
export function usePolledValue(getValue, intervalMs) {
  const [value, setValue] = useState(getValue);

  useEffect(() => {
    const intervalId = setInterval(() => setValue(getValue()), intervalMs);
    return () => clearInterval(intervalId);
  }, [getValue, intervalMs]);

  return value;
}
