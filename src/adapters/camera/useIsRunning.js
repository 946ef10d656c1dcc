import { useLayoutEffect, useRef, useState } from "react";

/** A short deactivation can be merged away natively, after which no start event arrives. */
const START_EVENT_TIMEOUT_MS = 1000;

/**
 * Returns whether the camera has started since it was last activated or switched, and the
 * VisionCamera event handlers that determine it.
 */
export function useIsRunning(isActive, deviceId) {
  const [startedDeviceId, setStartedDeviceId] = useState(null);
  const isStreamingRef = useRef(false);

  useLayoutEffect(() => {
    const timer = setTimeout(() => {
      if (isActive && isStreamingRef.current) setStartedDeviceId(deviceId);
    }, START_EVENT_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setStartedDeviceId(null);
    };
  }, [isActive, deviceId]);

  const eventHandlers = {
    // iOS switches cameras without restarting the session, and emits only this event.
    onInitialized() {
      if (isStreamingRef.current) setStartedDeviceId(deviceId);
    },
    onStarted() {
      isStreamingRef.current = true;
      setStartedDeviceId(deviceId);
    },
    onStopped() {
      isStreamingRef.current = false;
    },
  };

  return { isRunning: isActive && startedDeviceId === deviceId, eventHandlers };
}
