import Screen from "@/components/common/Screen";
import StatusPanel from "@/components/common/StatusPanel";
import { translateMessage } from "@/i18n/translate";
import { openCamera } from "@/utils/navigation";

export default function NotFoundScreen() {
  return (
    <Screen>
      <StatusPanel
        icon="help-outline"
        title={translateMessage("errors.notFoundTitle")}
        body={translateMessage("errors.notFoundBody")}
        actionTitle={translateMessage("common.openCamera")}
        onAction={openCamera}
      />
    </Screen>
  );
}
