import { useEffect, useMemo, useState } from "react";
import { readSessionEvents } from "@/repositories/sessionLogRepository";
import { buildLogRows } from "@/sessionLog/buildLogRows";
import { listLogMinutes } from "@/sessionLog/logTime";
import { clampNumber } from "@/utils/numbers";
import { useServices } from "./useServices";

const PAGE_ROW_COUNT = 30;
const MIN_BATCH_MINUTES = 2;
const MAX_BATCH_MINUTES = 16;

/** Returns the log rows that match `filter`. Later minutes are read only as `loadMoreRows()` needs them. */
export function useSessionLog(capture, filter) {
  const { adapters } = useServices();
  const [{ events, minuteCount, hasError }, setLog] = useState({
    events: [],
    minuteCount: 0,
    hasError: false,
  });
  const [targetRowCount, setTargetRowCount] = useState(0);
  const rows = useMemo(() => buildLogRows(events, filter), [events, filter]);
  // A short list may never report its end, so a chosen filter starts with a whole page.
  const minRowCount = filter === "all" ? 1 : PAGE_ROW_COUNT;
  const isLoading =
    !hasError &&
    rows.length < Math.max(minRowCount, targetRowCount) &&
    minuteCount < listLogMinutes(capture).length;

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    // Batches grow, so that a rare kind is found in a long log with few renders.
    const batchSize = clampNumber(
      minuteCount,
      MIN_BATCH_MINUTES,
      MAX_BATCH_MINUTES,
    );
    const minutes = listLogMinutes(capture).slice(
      minuteCount,
      minuteCount + batchSize,
    );
    readSessionEvents(adapters, capture, minutes).then(
      (batch) =>
        isCurrent &&
        setLog({
          events: [...events, ...batch],
          minuteCount: minuteCount + batchSize,
          hasError: false,
        }),
      () => isCurrent && setLog({ events, minuteCount, hasError: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [adapters, capture, events, minuteCount, isLoading]);

  return {
    rows,
    isLoading,
    hasError,
    loadMoreRows: () => setTargetRowCount(rows.length + PAGE_ROW_COUNT),
  };
}
