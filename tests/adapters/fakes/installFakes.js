// Import this module before any adapter. It replaces every device library with a fake that behaves
// like its native code on the platform under test, and resets the fakes before each test.

// mediabunny polyfills Symbol.dispose, which must precede the Skia classes that use it as a key.
import "mediabunny";
import { resetAppState } from "./appState";
import { resetDisk } from "./disk";
import { resetExpoModules } from "./expoModules";
import { resetTflite } from "./fastTflite";
import { resetPermissions } from "./permissionStore";
import { resetSkia } from "./skia";
import { resetCodecs } from "./skiaVideo";
import { resetThreads } from "./threads";
import { fakeCamera, resetCamera } from "./visionCamera";

jest.mock("@azzapp/react-native-skia-video", () => require("./skiaVideo"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("./fileSystem"));
jest.mock("expo-file-system/legacy", () => require("./fileSystem").legacy);
jest.mock("expo-haptics", () => require("./expoModules").haptics);
jest.mock("expo-keep-awake", () => require("./expoModules").keepAwake);
jest.mock("expo-localization", () => require("./expoModules").localization);
jest.mock("expo-media-library", () => require("./expoModules").mediaLibrary);
jest.mock("expo-sensors", () => require("./expoModules").sensors);
jest.mock("expo-sharing", () => require("./expoModules").sharing);
jest.mock(
  "expo-video-thumbnails",
  () => require("./expoModules").videoThumbnails,
);
jest.mock("react-native-fast-tflite", () => require("./fastTflite"));
jest.mock("react-native-vision-camera", () => require("./visionCamera"));
jest.mock("react-native-worklets", () => require("./worklets"));
jest.mock("react-native-worklets-core", () => require("./workletsCore"));
jest.mock("vision-camera-resize-plugin", () => require("./resizePlugin"));
jest.mock("@/overlay/loadFontData", () => ({
  loadFontData: async () =>
    require("../../support/loadTestFontData").loadTestFontData(),
}));

// Metro bundles a model as an asset; here its module is its key in `fakeTflite.models`.
jest.mock("../../../assets/models/movenet-lightning.tflite", () => "body");
jest.mock("../../../assets/models/movenet-multipose.tflite", () => "counter");
jest.mock("../../../assets/models/blazeface-short-range.tflite", () => "face");

beforeEach(async () => {
  resetAppState();
  resetCamera();
  resetCodecs();
  resetDisk();
  resetExpoModules();
  resetPermissions();
  resetSkia();
  resetTflite();
  resetThreads();
  await require("@react-native-async-storage/async-storage").clear();
});

afterEach(() => {
  expect(fakeCamera.crashReasons).toEqual([]);
});
