import CameraDenied from "@/components/camera/CameraDenied";
import CameraScreenContent from "@/components/camera/CameraScreenContent";
import Screen from "@/components/common/Screen";
import { useCameraAccess } from "@/hooks/useCameraAccess";

export default function CameraScreen() {
  const isGranted = useCameraAccess();
  if (isGranted === null) return <Screen />;
  return isGranted ? <CameraScreenContent /> : <CameraDenied />;
}
