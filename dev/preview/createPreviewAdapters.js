import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeSystem,
} from "../adapters/fakeDevice";
import PreviewCameraView from "../camera/PreviewCameraView";
import { createPreviewCompositor } from "../compositor/createPreviewCompositor";
import { createSeededRandom } from "../createSeededRandom";
import { observeOptions, optionsStore } from "./options";
import { createPreviewPermissions } from "./permissions";
import { createPreviewSensors } from "./sensors";
import { createPreviewFiles, createPreviewKeyValueStore } from "./storage";

const getSeededRandom = createSeededRandom(1);

const getRandom = () =>
  optionsStore.getState().seededWords ? getSeededRandom() : Math.random();

function getLanguageTags() {
  const { language } = optionsStore.getState();
  return language === "browser" ? [...navigator.languages] : [language];
}

export async function createPreviewAdapters() {
  const files = await createPreviewFiles();
  const lifecycle = createFakeLifecycle();
  observeOptions(({ background }) => lifecycle.setActive(!background));

  // A picture cannot be refocused, so the requests are only kept for tests.
  const focusPoints = [];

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
    camera: { focusPoints },
    CameraView: (props) => (
      <PreviewCameraView
        {...props}
        files={files}
        onFocus={(point) => focusPoints.push(point)}
      />
    ),
    compositor: createPreviewCompositor(files),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: await createPreviewKeyValueStore(),
    permissions: createPreviewPermissions(),
    photoLibrary: { saveFile: downloadFile },
    sensors: createPreviewSensors(),
    sharing: { shareFile: downloadFile },
    system: createFakeSystem({ getRandom, getLanguageTags }),
  };
}
