import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { Camera } from "react-native-vision-camera";
import { getDeviceZoom } from "./capabilities";
import { FRAME_RATE } from "./selectFormat";
import { useAnalysis } from "./useAnalysis";
import { useDetector } from "./useDetector";
import { useIsRunning } from "./useIsRunning";
import { useLatestRef } from "./useLatestRef";

/** One native capture session: the VisionCamera view with its frame processor. */
export default function CameraSession({
  ref,
  device,
  format,
  onRunning,
  onNativeError,
  ...props
}) {
  const { isActive, isAudioEnabled, isTorchOn, zoom, onError } = props;
  const isFrontCamera = device.position === "front";
  const { isRunning, eventHandlers } = useIsRunning(isActive, device.id);
  useDetector(isRunning, onError);
  const frameProcessor = useAnalysis(format, isFrontCamera, props);

  const onRunningRef = useLatestRef(onRunning);
  useEffect(() => {
    if (isRunning) onRunningRef.current();
  }, [isRunning, onRunningRef]);

  // CameraX resets torch and zoom when the camera closes, and VisionCamera applies them only when
  // their props change. The props therefore hold the reset values until the camera runs again.
  const areControlsApplied = isRunning || Platform.OS === "ios";

  return (
    <Camera
      ref={ref}
      style={StyleSheet.absoluteFill}
      device={device}
      format={format}
      fps={Math.min(FRAME_RATE, format.maxFps)}
      isActive={isActive}
      isMirrored={isFrontCamera}
      torch={
        areControlsApplied && isActive && isTorchOn && device.hasTorch
          ? "on"
          : "off"
      }
      zoom={getDeviceZoom(device, areControlsApplied ? zoom : 1)}
      photo
      // The overlay is that of the moment of the tap, so shutter lag would displace the skeleton.
      photoQualityBalance="speed"
      video
      audio={isAudioEnabled}
      enableLocation={false}
      outputOrientation="preview"
      resizeMode="cover"
      // A SurfaceView ignores its parents' rounded corners and opacity.
      androidPreviewViewType="texture-view"
      // The resizer accepts only uncompressed 8-bit buffers.
      pixelFormat="yuv"
      enableBufferCompression={false}
      frameProcessor={frameProcessor}
      onError={onNativeError}
      {...eventHandlers}
    />
  );
}
