import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";
import { useStore } from "@/hooks/useStore";

/** Connects the CameraView adapter to the services. */
export default function CameraFeed({
  aspectRatio,
  isLookEnabled,
  onLookImage,
}) {
  const { adapters, camera, liveOverlay, permissions } = useServices();
  const { mountCount, isRunning, facing, isTorchOn, zoom, capabilities } =
    useStore(camera.store);
  const [threshold] = useSetting("threshold");
  const [isSoundEnabled] = useSetting("soundEnabled");
  const isMicrophoneGranted = useStore(
    permissions.store,
    (state) => state.microphone,
  );

  return (
    <adapters.CameraView
      key={mountCount}
      ref={camera.attachView}
      isActive={isRunning}
      facing={facing}
      isTorchOn={isTorchOn && capabilities.hasTorch}
      zoom={zoom}
      isAudioEnabled={isSoundEnabled && isMicrophoneGranted}
      aspectRatio={aspectRatio}
      threshold={threshold}
      isLookEnabled={isLookEnabled}
      onLookImage={onLookImage}
      onReady={camera.handleReady}
      onPoseFrame={liveOverlay.handlePoseFrame}
      onError={camera.handleError}
    />
  );
}
