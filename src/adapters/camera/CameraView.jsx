import { useMemo, useRef, useState } from "react";
import CameraSession from "./CameraSession";
import { getCapabilities } from "./capabilities";
import { classifyError } from "./classifyError";
import { selectFormat } from "./selectFormat";
import { useCameraMethods } from "./useCameraMethods";
import { useDevice } from "./useDevice";

/** The CameraView adapter. docs/adapters.md describes its props and ref methods. */
export default function CameraView({ ref, facing, onReady, ...props }) {
  const { isActive, isAudioEnabled, onError } = props;
  const cameraRef = useRef(null);
  const { device, canFlip } = useDevice(facing, onError);
  const methods = useCameraMethods(ref, cameraRef, {
    isActive,
    isAudioEnabled,
  });

  const [isFallback, setIsFallback] = useState(false);
  const format = useMemo(
    () => device && selectFormat(device.formats, { isFallback }),
    [device, isFallback],
  );

  async function handleNativeError(error) {
    const kind = classifyError(error);
    if (kind === "recoverable") return;
    // A failed iOS writer reports only after a stop, and unmounting would lose a running recording.
    await methods.stopRecording();
    if (kind === "recording") return;
    if (kind === "configuration" && !isFallback) setIsFallback(true);
    else
      onError({ code: "camera", message: `${error.code}: ${error.message}` });
  }

  if (!device) return null;
  return (
    <CameraSession
      // After a failed configuration Android does not apply isActive again, so the retry is a new view.
      key={isFallback ? "fallback" : "preferred"}
      ref={cameraRef}
      device={device}
      format={format}
      onRunning={() => onReady(getCapabilities(device, canFlip))}
      onNativeError={handleNativeError}
      {...props}
    />
  );
}
