import IconRow from "@/components/common/IconRow";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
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
    <BottomSheet title={translate("capture.more")} onClose={onClose}>
      <IconRow
        icon={hasOriginal ? "color-wand-outline" : "ban-outline"}
        title={translate("reexport.title")}
        hint={translate(
          hasOriginal ? "reexport.hint" : "capture.needsOriginal",
        )}
        onPress={hasOriginal ? onExportAgain : undefined}
        style={commonStyles.flushRow}
      />
      {capture.kind === "video" && (
        <IconRow
          icon="document-text-outline"
          title={translate("capture.shareLog")}
          hint={translate("capture.shareLogHint")}
          onPress={shareLog}
          style={commonStyles.flushRow}
        />
      )}
    </BottomSheet>
  );
}
