import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { translateMessage } from "@/i18n/translate";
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
        title={translateMessage("errors.unexpectedTitle")}
        body={translateMessage("errors.unexpectedBody")}
        actionTitle={translateMessage("common.openCamera")}
        onAction={retry}
      />
    </Screen>
  );
}
