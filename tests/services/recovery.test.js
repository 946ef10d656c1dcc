import { readSessionEvents } from "@/repositories/sessionLogRepository";
import {
  advanceTime,
  cloneStorage,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

test("a wiped index is rebuilt from the capture directories", async () => {
  const app = await createServiceDriver();
  await app.takePhoto();
  await app.recordVideo();
  app.adapters.keyValueStore.entries.clear();
  expect((await app.relaunchApp()).listCaptures()).toEqual(app.listCaptures());
});

test("a session log survives a wiped database", async () => {
  const app = await createServiceDriver();
  const capture = await app.recordVideo(2000);
  app.adapters.keyValueStore.entries.clear();
  expect(
    await readSessionEvents((await app.relaunchApp()).adapters, capture),
  ).toHaveLength(5);
});

test.each(["{broken", "null", '{"id":7}'])(
  "the corrupt row %s hides no capture",
  async (text) => {
    const app = await createServiceDriver();
    const { id } = await app.takePhoto();
    await app.takePhoto();
    app.adapters.keyValueStore.entries.set(`capture:v1:${id}`, text);
    expect((await app.relaunchApp()).listCaptures()).toEqual(
      app.listCaptures(),
    );
  },
);

test("media without a row or its copy is kept", async () => {
  const app = await createServiceDriver();
  const { id, filePath } = await app.recordVideo(2000);
  app.adapters.keyValueStore.entries.clear();
  await app.adapters.files.deleteEntry(`captures/${id}/capture.json`);
  expect((await app.relaunchApp()).listCaptures()).toMatchObject([
    { id, filePath, status: "ready", durationMs: 2000 },
  ]);
});

test("a row and events without a directory are removed", async () => {
  const app = await createServiceDriver();
  const { id } = await app.recordVideo();
  await app.adapters.files.deleteEntry(`captures/${id}`);
  expect((await app.relaunchApp()).adapters.keyValueStore.entries.size).toBe(0);
});

test("launch reads only the newest page of rows", async () => {
  const app = await createServiceDriver();
  for (let index = 0; index < 60; index++) await app.takePhoto();
  expect((await app.relaunchApp()).listCaptures()).toEqual(
    app.listCaptures().slice(0, 48),
  );
});

test("the camera is ready while the captures are still being listed", async () => {
  const adapters = cloneStorage((await createServiceDriver()).adapters);
  jest
    .spyOn(adapters.files, "listDirectory")
    .mockReturnValue(new Promise(() => {}));
  expect((await createServiceDriver({ adapters })).camera.isReady()).toBe(true);
});

test("loading can be retried after a read error", async () => {
  const firstApp = await createServiceDriver();
  await firstApp.takePhoto();
  const adapters = cloneStorage(firstApp.adapters);
  jest
    .spyOn(adapters.keyValueStore, "multiGet")
    .mockRejectedValueOnce(new Error("database is locked"));
  const app = await createServiceDriver({ adapters });
  app.library.loadAllCaptures();
  await advanceTime();
  expect(app.listCaptures()).toHaveLength(1);
});
