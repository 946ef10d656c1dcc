import { use } from "react";
import App from "@/App";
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
  return <App adapters={use(adaptersPromise)} />;
}
