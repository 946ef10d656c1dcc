import { router } from "expo-router";
import LoadingIndicator from "@/components/common/LoadingIndicator";
import ProcessingRing from "@/components/common/ProcessingRing";
import StatusPanel from "@/components/common/StatusPanel";
import colors from "@/constants/colors";
import { useServices } from "@/hooks/useServices";
import { formatCaptureStatus } from "@/i18n/describeCapture";
import { translateMessage } from "@/i18n/translate";

/** The body of Capture detail in every `state` of `useCapture` except "ready". */
export default function CaptureStatus({ capture, state }) {
  const { processing } = useServices();
  switch (state) {
    case "processing":
      return (
        <StatusPanel
          graphic={<ProcessingRing captureId={capture.id} size={56} />}
          title={formatCaptureStatus(capture)}
          body={translateMessage("capture.processingBody")}
        />
      );
    case "failed":
      return (
        <StatusPanel
          icon="alert-circle-outline"
          iconColor={colors.destructiveText}
          title={formatCaptureStatus(capture)}
          body={translateMessage(`capture.failures.${capture.failure}`)}
          actionTitle={translateMessage("common.retry")}
          onAction={() => processing.enqueueCapture(capture.id)}
        />
      );
    case "fileMissing":
      return (
        <StatusPanel
          icon="document-outline"
          title={translateMessage("capture.fileMissingTitle")}
          body={translateMessage("capture.fileMissingBody")}
        />
      );
    case "notFound":
      return (
        <StatusPanel
          icon="search-outline"
          title={translateMessage("capture.notFoundTitle")}
          body={translateMessage("capture.notFoundBody")}
          actionTitle={translateMessage("capture.openGallery")}
          onAction={() => router.dismissTo("/gallery")}
        />
      );
    default:
      return <LoadingIndicator />;
  }
}
