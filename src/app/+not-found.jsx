import Screen from "@/components/common/Screen";
import StatusPanel from "@/components/common/StatusPanel";
import { translate } from "@/i18n/translate";
import { openCamera } from "@/utils/navigation";

export default function NotFoundScreen() {
  return (
    <Screen>
      <StatusPanel
        icon="help-outline"
        title={translate("errors.notFoundTitle")}
        body={translate("errors.notFoundBody")}
        actionTitle={translate("common.openCamera")}
        onAction={openCamera}
      />
    </Screen>
  );
}
