import Screen from "@/components/common/Screen";
import { useCapture } from "@/hooks/useCapture";
import { useCaptureData } from "@/hooks/useCaptureData";
import { useSheet } from "@/hooks/useSheet";
import { readSummary } from "@/repositories/sessionLogRepository";
import CaptureActionBar from "./CaptureActionBar";
import CaptureHeader from "./CaptureHeader";
import CaptureStatus from "./CaptureStatus";
import PhotoDetail from "./PhotoDetail";
import VideoDetail from "./VideoDetail";

export default function CaptureScreenContent({ captureId }) {
  const { capture, state } = useCapture(captureId);
  const { sheet, openSheet } = useSheet();
  const isReady = state === "ready";
  const isVideo = capture?.kind === "video";
  const summary = useCaptureData(
    readSummary,
    isVideo && capture.status === "ready" ? captureId : null,
  );

  return (
    <Screen sheet={sheet}>
      <CaptureHeader
        capture={capture}
        lockCount={summary.value?.lockCount}
        hasActions={isReady}
        onOpenSheet={openSheet}
      />
      {!isReady && <CaptureStatus capture={capture} state={state} />}
      {isReady && isVideo && (
        <VideoDetail
          capture={capture}
          summary={summary}
          onOpenSheet={openSheet}
        />
      )}
      {isReady && !isVideo && (
        <PhotoDetail capture={capture} onOpenSheet={openSheet} />
      )}
      {capture && (
        <CaptureActionBar
          capture={capture}
          hasFile={isReady}
          onOpenSheet={openSheet}
        />
      )}
    </Screen>
  );
}
