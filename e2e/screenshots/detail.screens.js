const { test } = require("./fixtures");

// Indices into the library, which is newest first.
const WALK_VIDEO = 0;
const QUIET_VIDEO = 1;
const PHOTO = 2;

const PLAYBACK_MS = 1500;

async function openCapture(screens, index, options) {
  const capture = (await screens.restoreLibrary())[index];
  await screens.openApp({ path: `/gallery/${capture.id}`, ...options });
  return capture;
}

async function showLogFilter(screens, key) {
  await screens.tapControl(key, "radio");
  await screens.findByText("log.title").evaluate((title) => {
    title.style.scrollMarginTop = `${window.innerHeight * 0.2 + 78}px`;
    title.scrollIntoView();
  });
  return screens.findByRole(key, "radio");
}

test("video, inspector and log", async ({ page, screens }) => {
  await openCapture(screens, WALK_VIDEO);
  await screens.tapControl("capture.lockAt");
  await screens.tapControl("capture.play");
  await page.waitForTimeout(PLAYBACK_MS);
  await screens.tapControl("capture.pause");
  await screens.saveScreenshot(
    "detail-video",
    screens.findByText("capture.strongestLocks"),
  );
  for (const key of [
    "log.locks",
    "log.words",
    "log.readings",
    "log.marks",
    "common.all",
  ]) {
    await screens.saveScreenshot(
      `detail-log-${key.split(".")[1]}`,
      await showLogFilter(screens, key),
    );
  }
  await page.reload();
  await screens.tapControl("inspector.lockTitle");
  await screens.saveScreenshot(
    "detail-inspector",
    page.getByRole("dialog").locator("img").first(),
  );
});

test("video without locks", async ({ screens }) => {
  await openCapture(screens, QUIET_VIDEO);
  await screens.saveScreenshot(
    "detail-no-locks",
    screens.findByText("capture.noLocksTitle"),
  );
  await screens.saveScreenshot(
    "detail-log-empty",
    await showLogFilter(screens, "log.marks"),
  );
});

test("photo and saving", async ({ app, page, screens }) => {
  await openCapture(screens, PHOTO, { photoLibraryPermission: "denied" });
  await screens.saveScreenshot(
    "detail-photo",
    screens.findByText("capture.photoValues"),
  );
  await screens.tapControl("capture.saveToPhotos");
  await screens.saveScreenshot(
    "detail-photo-access-denied",
    screens.findByText("toasts.photoLibraryDenied"),
  );
  await app.setOptions({ photoLibraryPermission: "granted" });
  await screens.tapControl("capture.saveToPhotos");
  await screens.saveScreenshot(
    "detail-saved",
    screens.findByText("capture.savedToPhotos"),
  );
  await page.getByRole("alert").waitFor({ state: "hidden" });
  await screens.tapControl("inspector.lockTitle");
  await screens.saveScreenshot(
    "detail-photo-inspector",
    page.getByRole("dialog").locator("img").first(),
  );
});

test("sheets", async ({ page, screens }) => {
  await openCapture(screens, WALK_VIDEO);
  await screens.tapControl("capture.rename");
  await screens.saveScreenshot("detail-rename", page.getByRole("textbox"));
  await page.getByRole("textbox").fill("");
  await screens.saveScreenshot(
    "detail-rename-error",
    screens.findByText("rename.empty"),
  );
  await screens.tapControl("common.cancel");
  await screens.tapControl("common.delete");
  await screens.saveScreenshot(
    "detail-delete",
    screens.findByText("deletion.singleTitle"),
  );
  await screens.tapControl("common.cancel");
  await screens.tapControl("capture.more");
  await screens.saveScreenshot(
    "detail-more",
    screens.findByText("capture.shareLog"),
  );
  await screens.tapControl("reexport.title");
  await screens.saveScreenshot(
    "detail-export-again",
    screens.findByText("reexport.body"),
  );
});

test("removed original", async ({ page, screens }) => {
  const captures = await screens.restoreLibrary();
  await screens.openApp({ path: "/settings" });
  await screens.tapControl("settings.removeOriginals");
  await screens.saveScreenshot(
    "settings-remove-originals",
    page.getByRole("dialog"),
  );
  await screens.tapControl("settings.remove");
  await screens.openApp({ path: `/gallery/${captures[WALK_VIDEO].id}` });
  await screens.tapControl("inspector.lockTitle");
  await screens.saveScreenshot(
    "detail-inspector-no-original",
    screens.findByText("inspector.originalRemoved"),
  );
});

test("missing file and unknown id", async ({ app, page, screens }) => {
  const { filePath } = await openCapture(screens, PHOTO);
  await page.evaluate(
    (path) => window.preview.adapters.files.deleteEntry(path),
    filePath,
  );
  await app.reload();
  await screens.saveScreenshot(
    "detail-file-missing",
    screens.findByText("capture.fileMissingTitle"),
  );
  await screens.openApp({ path: "/gallery/unknown" });
  await screens.saveScreenshot(
    "detail-unknown-id",
    screens.findByText("capture.notFoundTitle"),
  );
});
