const { parse } = require("papaparse");
const { downloadFile, getControl, tapButton } = require("./support/controls");
const { probeVideo } = require("./support/media");
const { expect, getTile, test } = require("./support/recordedLibrary");

test("Share names the file after the new title", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Photo").click();
  await tapButton(page, "Rename");
  await getControl(page, "textbox", "Title").fill("  Attic/stairs at night ");
  await tapButton(page, "Save");

  const { name, bytes } = await downloadFile(page, "Share");

  expect(name).toBe("Attic-stairs at night.jpg");
  expect(bytes.equals(await app.readFile(library.photo.filePath))).toBe(true);
});

test("a shared video holds picture and sound of one length, and no location", async ({
  page,
  library,
}) => {
  await getTile(page, "Video").click();

  const video = await probeVideo((await downloadFile(page, "Share")).bytes);

  expect(video).toMatchObject({ videoCodec: "avc", audioCodec: "opus" });
  expect(video.durationMs).toBeNear(library.video.durationMs, 100);
  expect(video.audioDurationMs).toBeNear(video.durationMs, 100);
  expect(Object.keys(video.metadataTags)).toEqual(["creationTime"]);
});

test("Save to Photos asks for access at that moment and saves the file", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Photo").click();
  await expect(getControl(page, "button", "Save to Photos")).toBeEnabled();
  expect(await app.listPermissionRequests()).toEqual([]);

  const { bytes } = await downloadFile(page, "Save to Photos");

  expect(await app.listPermissionRequests()).toEqual(["photoLibrary"]);
  expect(bytes.equals(await app.readFile(library.photo.filePath))).toBe(true);
  await expect(page.getByLabel("Saved to Photos")).toBeVisible();
});

test("Share the log gives a UTF-8 CSV file with a row for each event", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Video").click();
  await tapButton(page, "More actions");

  const { name, bytes } = await downloadFile(page, /Share the log/);

  expect(name).toMatch(/\.csv$/);
  expect([...bytes.subarray(0, 3)], "byte order mark").toEqual([
    0xef, 0xbb, 0xbf,
  ]);
  const rows = parse(bytes.toString(), {
    header: true,
    dynamicTyping: true,
  }).data;
  const selectRows = (kind) => rows.filter((row) => row.kind === kind);
  expect(selectRows("lock").map((row) => row.form_percent)).toEqual([
    63, 88, 55, 79, 71, 58,
  ]);
  expect(selectRows("unlock")).toHaveLength(6);
  const [{ t, word }] = await app.listEvents(library.video, "word");
  expect(selectRows("word")[0]).toMatchObject({
    time_ms: t,
    word,
    language: "ar",
  });
  const readingTimes = (await app.listEvents(library.video, "reading"))
    .map((event) => event.t)
    .filter((timeMs) => timeMs >= 0 && timeMs <= library.video.durationMs);
  expect(readingTimes.length).toBeGreaterThan(20);
  expect(selectRows("reading").map((row) => row.time_ms)).toEqual(readingTimes);
});
