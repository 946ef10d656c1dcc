import { router } from "expo-router";
import AppButton from "@/components/common/AppButton";
import Screen from "@/components/common/Screen";
import StatusPanel from "@/components/common/StatusPanel";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translate } from "@/i18n/translate";

export default function CameraDenied() {
  const { permissions, library } = useServices();
  const hasCaptures = useStore(
    library.store,
    ({ captures }) => captures.length > 0,
  );
  return (
    <Screen>
      <StatusPanel
        icon="videocam-off-outline"
        title={translate("camera.deniedTitle")}
        body={translate("camera.deniedBody")}
        actionTitle={translate("common.openSettings")}
        onAction={permissions.openSettings}
      >
        {hasCaptures && (
          <AppButton
            variant="secondary"
            title={translate("capture.openGallery")}
            onPress={() => router.navigate("/gallery")}
          />
        )}
      </StatusPanel>
    </Screen>
  );
}
