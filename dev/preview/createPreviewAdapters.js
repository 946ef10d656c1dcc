import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeSystem,
} from "../adapters/fakeDevice";
import PreviewCameraView from "../camera/PreviewCameraView";
import { createPreviewCompositor } from "../compositor/createPreviewCompositor";
import { observeOptions, optionsStore } from "./options";
import { createPreviewPermissions } from "./permissions";
import { createPreviewSensors } from "./sensors";
import { createPreviewFiles, createPreviewKeyValueStore } from "./storage";

function getLanguageTags() {
  const { language } = optionsStore.getState();
  return language === "browser" ? [...navigator.languages] : [language];
}

export async function createPreviewAdapters() {
  const files = await createPreviewFiles();
  const lifecycle = createFakeLifecycle();
  observeOptions(({ background }) => lifecycle.setActive(!background));

  async function downloadFile(path) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([files.readBytes(path)]));
    link.download = path.split("/").at(-1);
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    files,
    lifecycle,
    CameraView: (props) => <PreviewCameraView {...props} files={files} />,
    compositor: createPreviewCompositor(files),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: await createPreviewKeyValueStore(),
    permissions: createPreviewPermissions(),
    photoLibrary: { saveFile: downloadFile },
    sensors: createPreviewSensors(),
    sharing: { shareFile: downloadFile },
    system: createFakeSystem({ getRandom: Math.random, getLanguageTags }),
  };
}
