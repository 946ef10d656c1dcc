import IconRow from "@/components/common/IconRow";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import BottomSheet from "./BottomSheet";

export default function MoreActionsSheet({ capture, onExportAgain, onClose }) {
  const { sharing } = useServices();
  const hasOriginal = capture.sourcePath !== null;

  function shareLog() {
    onClose();
    sharing.shareSessionLog(capture);
  }

  return (
    <BottomSheet title={translateMessage("capture.more")} onClose={onClose}>
      <IconRow
        icon={hasOriginal ? "color-wand-outline" : "ban-outline"}
        title={translateMessage("reexport.title")}
        hint={translateMessage(
          hasOriginal ? "reexport.hint" : "capture.needsOriginal",
        )}
        onPress={hasOriginal ? onExportAgain : undefined}
        style={commonStyles.flushRow}
      />
      {capture.kind === "video" && (
        <IconRow
          icon="document-text-outline"
          title={translateMessage("capture.shareLog")}
          hint={translateMessage("capture.shareLogHint")}
          onPress={shareLog}
          style={commonStyles.flushRow}
        />
      )}
    </BottomSheet>
  );
}
