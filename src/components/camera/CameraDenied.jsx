import { router } from "expo-router";
import AppButton from "@/components/common/AppButton";
import Screen from "@/components/common/Screen";
import StatusPanel from "@/components/common/StatusPanel";
import { useServices } from "@/hooks/useServices";
import { useStore } from "@/hooks/useStore";
import { translateMessage } from "@/i18n/translate";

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
        title={translateMessage("camera.deniedTitle")}
        body={translateMessage("camera.deniedBody")}
        actionTitle={translateMessage("common.openSettings")}
        onAction={permissions.openSettings}
      >
        {hasCaptures && (
          <AppButton
            variant="secondary"
            title={translateMessage("capture.openGallery")}
            onPress={() => router.navigate("/gallery")}
          />
        )}
      </StatusPanel>
    </Screen>
  );
}
