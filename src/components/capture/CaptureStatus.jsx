import { router } from "expo-router";
import LoadingIndicator from "@/components/common/LoadingIndicator";
import ProcessingRing from "@/components/common/ProcessingRing";
import StatusPanel from "@/components/common/StatusPanel";
import colors from "@/constants/colors";
import { useServices } from "@/hooks/useServices";
import { formatCaptureStatus } from "@/i18n/describeCapture";
import { translate } from "@/i18n/translate";

/** The body of Capture detail in every `state` of `useCapture` except "ready". */
export default function CaptureStatus({ capture, state }) {
  const { processing } = useServices();
  switch (state) {
    case "processing":
      return (
        <StatusPanel
          graphic={<ProcessingRing captureId={capture.id} size={56} />}
          title={formatCaptureStatus(capture)}
          body={translate("capture.processingBody")}
        />
      );
    case "failed":
      return (
        <StatusPanel
          icon="alert-circle-outline"
          iconColor={colors.destructiveText}
          title={formatCaptureStatus(capture)}
          body={translate(`capture.failures.${capture.failure}`)}
          actionTitle={translate("common.retry")}
          onAction={() => processing.enqueueCapture(capture.id)}
        />
      );
    case "fileMissing":
      return (
        <StatusPanel
          icon="document-outline"
          title={translate("capture.fileMissingTitle")}
          body={translate("capture.fileMissingBody")}
        />
      );
    case "notFound":
      return (
        <StatusPanel
          icon="search-outline"
          title={translate("capture.notFoundTitle")}
          body={translate("capture.notFoundBody")}
          actionTitle={translate("capture.openGallery")}
          onAction={() => router.dismissTo("/gallery")}
        />
      );
    default:
      return <LoadingIndicator />;
  }
}
