import "./fakes/installFakes";
import adapters from "@/adapters/nativeAdapters";
import { setAppState } from "./fakes/appState";
import { DOCUMENTS_PATH } from "./fakes/disk";
import { fakeExpo, sensors } from "./fakes/expoModules";
import { fakePermissions } from "./fakes/permissionStore";

const { files, lifecycle, permissions } = adapters;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function addMockListener(adapter) {
  const listener = jest.fn();
  adapter.addListener(listener);
  return listener;
}

describe("permissions", () => {
  test.each(["camera", "microphone", "photoLibrary"])(
    "%s is granted only after a request",
    async (name) => {
      expect(await permissions.isGranted(name)).toBe(false);
      expect(await permissions.requestAccess(name)).toBe(true);
      expect(await permissions.isGranted(name)).toBe(true);
    },
  );

  test("a denied request resolves false", async () => {
    fakePermissions.answers.camera = "denied";
    expect(await permissions.requestAccess("camera")).toBe(false);
  });

  test("a prompt deactivates the app until after the request resolves", async () => {
    await permissions.requestAccess("microphone");
    expect(lifecycle.isActive()).toBe(false);
    jest.runOnlyPendingTimers();
    expect(lifecycle.isActive()).toBe(true);
  });

  test("requesting a granted permission does not deactivate the app", async () => {
    fakePermissions.statuses.microphone = "granted";
    await permissions.requestAccess("microphone");
    expect(lifecycle.isActive()).toBe(true);
  });
});

describe("lifecycle", () => {
  test("reports both inactive and background as not active", () => {
    const listener = addMockListener(lifecycle);
    ["inactive", "background", "active"].forEach(setAppState);
    expect(listener.mock.calls.flat()).toEqual([false, false, true]);
  });

  test("is active before the first native report", () => {
    setAppState("unknown");
    expect(lifecycle.isActive()).toBe(true);
  });
});

describe("sensors", () => {
  test("names each sample after its sensor", () => {
    const listener = addMockListener(adapters.sensors);
    sensors.Magnetometer.emitSample({ x: 20, y: 0, z: -40 });
    sensors.Accelerometer.emitSample({ x: 0, y: -1, z: 0 });
    sensors.Gyroscope.emitSample({ x: 0, y: 0, z: 0 });
    expect(listener.mock.calls).toEqual([
      ["magnetometer", { x: 20, y: 0, z: -40 }],
      ["accelerometer", { x: 0, y: -1, z: 0 }],
      ["gyroscope", { x: 0, y: 0, z: 0 }],
    ]);
  });

  test("drops the all-zero field of an uncalibrated magnetometer", () => {
    const listener = addMockListener(adapters.sensors);
    sensors.Magnetometer.emitSample({ x: 0, y: 0, z: 0 });
    expect(listener).not.toHaveBeenCalled();
  });

  test("samples at 10 Hz", () => {
    addMockListener(adapters.sensors);
    expect(Object.values(sensors).map((sensor) => sensor.intervalMs)).toEqual([
      100, 100, 100,
    ]);
  });

  test("unsubscribing stops every sensor", () => {
    const unsubscribe = adapters.sensors.addListener(() => {});
    unsubscribe();
    expect(
      Object.values(sensors).map((sensor) => sensor.listeners.size),
    ).toEqual([0, 0, 0]);
  });
});

test("shareFile shares a file whose name has URI delimiters", async () => {
  await files.writeText("Attic [2] 100%.csv", "t");
  await adapters.sharing.shareFile("Attic [2] 100%.csv", "text/csv");
  expect(fakeExpo.sharedFiles).toEqual([
    { path: `${DOCUMENTS_PATH}/Attic [2] 100%.csv`, mimeType: "text/csv" },
  ]);
});

test("saveFile adds the file to the photo library", async () => {
  fakePermissions.statuses.photoLibrary = "granted";
  await files.writeText("photo.jpg", "photo");
  await adapters.photoLibrary.saveFile("photo.jpg");
  expect(fakeExpo.libraryPaths).toEqual([`${DOCUMENTS_PATH}/photo.jpg`]);
});

test("the lock tap is light", async () => {
  await adapters.haptics.playLockTap();
  expect(fakeExpo.impacts).toEqual(["light"]);
});

test("releaseWakeLock releases the acquired lock", async () => {
  await adapters.keepAwake.acquireWakeLock();
  expect(fakeExpo.wakeLockTags.size).toBe(1);
  await adapters.keepAwake.releaseWakeLock();
  expect(fakeExpo.wakeLockTags.size).toBe(0);
});

test("getLanguageTags lists the preferred language first", () => {
  fakeExpo.languageTags = ["nb-NO", "en-GB"];
  expect(adapters.system.getLanguageTags()).toEqual(["nb-NO", "en-GB"]);
});
