const {
  deleteOpenCapture,
  getControl,
  tapButton,
} = require("./support/controls");
const { expect, getTile, test } = require("./support/recordedLibrary");

/** Resolves with the total size of the files at `paths`, as Settings formats it. */
async function formatTotalSize(app, paths) {
  const { length } = Buffer.concat(await Promise.all(paths.map(app.readFile)));
  return `${Number((length / 1e6).toFixed(1))} MB`;
}

async function openSettings(page) {
  await tapButton(page, "Back");
  await tapButton(page, "Settings");
}

test("acceptance 12: deleting the only video removes its files and events and empties the Gallery", async ({
  app,
  page,
  library,
}) => {
  await getTile(page, "Photo").click();
  await deleteOpenCapture(page);
  await app.waitForCaptures(1);
  const { id, filePath, thumbPath } = library.video;
  expect(await app.listCaptureEntries(library.video)).toEqual(
    expect.arrayContaining([filePath, thumbPath, `events:v1:${id}:0`]),
  );
  await getTile(page, "Video").click();

  await deleteOpenCapture(page);

  await expect(page.getByText("No captures yet.")).toBeVisible();
  await expect.poll(app.listFilePaths).toEqual([]);
  await expect
    .poll(async () => Object.keys(await app.readStoredValues()))
    .toEqual(["settings:v1"]);
});

test("a long press selects several captures for deletion", async ({
  app,
  page,
}) => {
  await getTile(page, "Video").hover();
  await page.mouse.down();
  await expect(page.getByText("1 selected")).toBeVisible();
  await page.mouse.up();
  await page.getByRole("checkbox", { checked: false }).click();

  await tapButton(page, "Delete selected");
  await tapButton(getControl(page, "dialog", "Delete 2 captures?"), "Delete");

  await expect(page.getByText("No captures yet.")).toBeVisible();
  await expect.poll(app.listFilePaths).toEqual([]);
});

test("Settings shows the space that captures and originals use", async ({
  app,
  page,
  library: { video, photo },
}) => {
  const mediaSize = await formatTotalSize(app, [
    video.filePath,
    photo.filePath,
  ]);
  const originalsSize = await formatTotalSize(app, [
    video.sourcePath,
    photo.sourcePath,
  ]);

  await openSettings(page);

  await expect(page.getByText(`Captures${mediaSize}`)).toBeVisible();
  await expect(page.getByText(`Originals${originalsSize}`)).toBeVisible();
});

test("Remove originals deletes only the originals, and actions that need one say so", async ({
  app,
  page,
  library: { video, photo },
}) => {
  const originalPaths = [video.sourcePath, photo.sourcePath];
  const expectedPaths = (await app.listFilePaths()).filter(
    (path) => !originalPaths.includes(path),
  );
  await openSettings(page);

  await tapButton(page, /Remove originals/);
  await tapButton(page.getByRole("dialog"), "Remove");

  await expect(page.getByText("Originals0 MB")).toBeVisible();
  await expect
    .poll(async () => (await app.listFilePaths()).sort())
    .toEqual(expectedPaths.sort());
  await app.open({ path: `/gallery/${photo.id}` });
  await tapButton(page, "More actions");
  await expect(
    page.getByText("Needs the original, which was removed"),
  ).toBeVisible();
});
