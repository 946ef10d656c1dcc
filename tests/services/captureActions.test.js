import { loadCleanFrame } from "@/services/library/videoFrames";
import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

test("deletion removes every file and key, cached frames and share copies included", async () => {
  const app = await createServiceDriver();
  const capture = await app.recordVideo(61000);
  await app.sharing.shareCapture(capture);
  await loadCleanFrame(app.adapters, capture, 500);
  await app.captureActions.deleteCaptures([capture.id]);
  expect([
    ...app.adapters.files.listFilePaths(),
    ...app.adapters.keyValueStore.entries.keys(),
  ]).toEqual([]);
});

test("a new title survives a relaunch", async () => {
  const app = await createServiceDriver();
  await app.captureActions.renameCapture(
    (await app.takePhoto()).id,
    "  廊下の影 👻 ",
  );
  expect((await app.relaunchApp()).listCaptures()[0].title).toBe("廊下の影 👻");
});

test("a rename that cannot be stored keeps the old title", async () => {
  const app = await createServiceDriver();
  const capture = await app.takePhoto();
  app.adapters.files.setFreeBytes(0);
  await app.captureActions.renameCapture(capture.id, "Hall");
  expect(app.listCaptures()[0].title).toBe(capture.title);
});

test("a shared file is named after the title", async () => {
  const app = await createServiceDriver();
  await app.sharing.shareCapture({
    ...(await app.takePhoto()),
    title: "Hall 1/2",
  });
  expect(app.adapters.sharing.sharedFiles).toMatchObject([
    { path: expect.stringMatching(/\/Hall 1-2\.jpg$/), mimeType: "image/jpeg" },
  ]);
});

test("only the latest share copy is kept", async () => {
  const app = await createServiceDriver();
  const capture = await app.takePhoto();
  await app.sharing.shareCapture(capture);
  await app.sharing.shareCapture(capture);
  expect(
    app.adapters.files
      .listFilePaths()
      .filter((path) => path.includes("/temporary/")),
  ).toHaveLength(1);
});

test("a share sheet that never settles does not block sharing", async () => {
  const app = await createServiceDriver();
  jest
    .spyOn(app.adapters.sharing, "shareFile")
    .mockReturnValue(new Promise(() => {}));
  app.sharing.shareCapture(await app.takePhoto());
  await advanceTime(1500);
  expect(app.sharing.isBusyStore.getState()).toBe(false);
});

test.each([
  ["undetermined", true],
  ["denied", false],
])(
  "with photo access %s, Save to Photos sets savedToLibrary to %s",
  async (status, expected) => {
    const app = await createServiceDriver();
    app.adapters.permissions.setStatus("photoLibrary", status);
    await app.captureActions.saveToPhotos(await app.takePhoto());
    expect(app.listCaptures()[0].savedToLibrary).toBe(expected);
  },
);

test("Remove originals keeps only the raw clip of a failed capture", async () => {
  const app = await createServiceDriver();
  await app.recordVideo();
  app.adapters.compositor.pauseExports();
  const failedCapture = await app.recordVideo();
  await advanceTime(20000);
  await app.captureActions.removeOriginals();
  expect(
    app.adapters.files
      .listFilePaths()
      .filter((path) => path.includes("/source/")),
  ).toEqual([failedCapture.sourcePath]);
});
