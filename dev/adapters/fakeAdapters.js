import { createFakeCamera } from "./fakeCamera";
import { createFakeCompositor } from "./fakeCompositor";
import {
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakePermissions,
  createFakePhotoLibrary,
  createFakeSensors,
  createFakeSharing,
  createFakeSystem,
} from "./fakeDevice";
import { createFakeFiles } from "./fakeFiles";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";

/**
 * Returns a fake of every adapter, for Jest, plus `camera`, which controls `CameraView`. Each member
 * of `overrides` replaces a whole adapter, and the other fakes use an overridden `files` or `system`.
 */
export function createFakeAdapters(overrides = {}) {
  const {
    files = createFakeFiles(),
    system = createFakeSystem(),
    camera = createFakeCamera({ files, system }),
  } = overrides;
  return {
    files,
    system,
    camera,
    CameraView: camera.CameraView,
    compositor: createFakeCompositor(files),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    permissions: createFakePermissions(),
    photoLibrary: createFakePhotoLibrary(files),
    sensors: createFakeSensors(),
    sharing: createFakeSharing(files),
    ...overrides,
  };
}
