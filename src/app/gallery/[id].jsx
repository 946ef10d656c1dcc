import { useLocalSearchParams } from "expo-router";
import CaptureScreenContent from "@/components/capture/CaptureScreenContent";

export default function CaptureScreen() {
  const { id } = useLocalSearchParams();
  return <CaptureScreenContent key={id} captureId={id} />;
}
