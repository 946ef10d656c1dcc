import AppButton from "@/components/common/AppButton";
import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/modals/BottomSheet";
import { useCaptureData } from "@/hooks/useCaptureData";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import { inspectLock, inspectPhoto } from "@/services/library/inspectCapture";
import commonStyles from "@/styles/common.styles";
import PendingData from "../PendingData";
import ConfidenceTable from "./ConfidenceTable";
import FrameComparison from "./FrameComparison";
import InspectionSummary from "./InspectionSummary";

/** Inspects the video lock `lockReference` (`{ lockId, startT }`), or a photo when that is omitted. */
export default function InspectorSheet({ capture, lockReference, onClose }) {
  const { captureActions } = useServices();
  const { status, value: inspection } = useCaptureData(
    lockReference ? inspectLock : inspectPhoto,
    capture.id,
    lockReference,
  );
  const hasOriginal = capture.sourcePath !== null;
  const isLocked = lockReference !== undefined || inspection?.person.isLocked;

  function saveClip() {
    onClose();
    captureActions.saveLockAsClip(capture, inspection.lock);
  }

  const footer = inspection?.lock && (
    <>
      {!hasOriginal && (
        <AppText variant="caption" style={commonStyles.centeredText}>
          {translateMessage("capture.needsOriginal")}
        </AppText>
      )}
      <AppButton
        icon="cut-outline"
        title={translateMessage("inspector.saveClip")}
        disabled={!hasOriginal}
        onPress={saveClip}
      />
    </>
  );
  return (
    <BottomSheet
      title={translateMessage(
        isLocked ? "inspector.lockTitle" : "inspector.figureTitle",
      )}
      footer={footer}
      onClose={onClose}
    >
      {inspection ? (
        <>
          <InspectionSummary inspection={inspection} />
          <FrameComparison capture={capture} inspection={inspection} />
          <ConfidenceTable
            joints={inspection.person.joints}
            threshold={inspection.threshold}
          />
        </>
      ) : (
        <PendingData status={status} />
      )}
    </BottomSheet>
  );
}
