import { use } from "react";
import { View } from "react-native";
import App from "@/App";
import { resolveLanguage } from "@/i18n/resolveLanguage";
import commonStyles from "@/styles/common.styles";
import { latestPoseStore } from "./camera/PreviewCameraView";
import { createPreviewAdapters } from "./preview/createPreviewAdapters";
import { optionsStore, setOptions } from "./preview/options";
import { flushStorage } from "./preview/persistedMap";
import { selectSceneFile } from "./preview/sceneFile";

const adaptersPromise = createPreviewAdapters().then((adapters) => {
  // The interface for end-to-end tests and the browser console.
  window.preview = {
    adapters,
    flushStorage,
    getOptions: optionsStore.getState,
    getPoseFrame: latestPoseStore.getState,
    selectSceneFile,
    setOptions,
  };
  return adapters;
});

export default function PreviewApp() {
  const adapters = use(adaptersPromise);
  const { language } = resolveLanguage(adapters.system.getLanguageTags());
  // react-native-web resolves start and end styles from `lang`, not from the `direction` style.
  return (
    <View lang={language} style={commonStyles.fill}>
      <App adapters={adapters} />
    </View>
  );
}
