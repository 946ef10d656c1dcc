import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { translate } from "@/i18n/translate";
import Screen from "./Screen";
import StatusPanel from "./StatusPanel";

/** The router's error boundary. `retry` mounts the navigator again. */
export default function ErrorScreen({ retry }) {
  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <Screen>
      <StatusPanel
        icon="warning-outline"
        title={translate("errors.unexpectedTitle")}
        body={translate("errors.unexpectedBody")}
        actionTitle={translate("common.openCamera")}
        onAction={retry}
      />
    </Screen>
  );
}
