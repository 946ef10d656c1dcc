import { useEffect, useState } from "react";

const LOADING_RESULT = { status: "loading", value: null };

/** Calls the memoised `loadValue` and returns `{ status, value }`. `status` is "loading", "ready" or "error". */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ status: "ready", value, loadValue }),
      () => isCurrent && setResult({ status: "error", value: null, loadValue }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result?.loadValue === loadValue ? result : LOADING_RESULT;
}
