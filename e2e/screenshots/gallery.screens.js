const { expect, test } = require("./fixtures");

test("loading and empty", async ({ app, screens }) => {
  await screens.openApp({ path: "/gallery", slowStorage: true });
  await screens.saveScreenshot(
    "gallery-loading",
    screens.findByRole("common.loading", "progressbar"),
  );
  await app.setOptions({ slowStorage: false });
  await screens.saveScreenshot(
    "gallery-empty",
    screens.findByText("gallery.emptyTitle"),
  );
});

test("grid and selection", async ({ page, screens }) => {
  await screens.restoreLibrary();
  await screens.openApp({ path: "/gallery" });
  await screens.saveScreenshot("gallery-grid", page.getByRole("link").first());
  await screens.tapControl("gallery.select");
  await page.getByRole("checkbox").nth(1).click();
  await page.getByRole("checkbox").nth(2).click();
  await screens.saveScreenshot(
    "gallery-selection",
    screens.findByRole("gallery.deleteSelection"),
  );
  await screens.tapControl("gallery.deleteSelection");
  await screens.saveScreenshot("gallery-delete", page.getByRole("dialog"));
});

test("unfinished captures", async ({ app, page, screens }) => {
  await screens.restoreLibrary();
  await screens.openApp({ export: "failing" });
  await screens.tapControl("camera.takePhoto");
  await screens.tapControl("toasts.processingFailed");
  await app.setOptions({ export: "paused" });
  await screens.tapControl("camera.startRecording");
  await expect(page.getByRole("timer")).toHaveText(/[1-9]/);
  await screens.tapControl("camera.stopRecording");
  await screens.tapControl("gallery.title");
  await screens.saveScreenshot(
    "gallery-processing-failed",
    screens.findByText("gallery.failed"),
  );
  await page.getByRole("link").first().click();
  await screens.saveScreenshot(
    "detail-processing",
    screens.findByText("capture.processingBody"),
  );
  await screens.tapControl("common.back");
  await page.getByRole("link").nth(1).click();
  await screens.saveScreenshot(
    "detail-failed",
    screens.findByText("capture.failures.error"),
  );
});

test("filter without matches", async ({ screens }) => {
  await screens.openApp({ poses: "lock", export: "failing" });
  await screens.tapControl("camera.takePhoto");
  await screens.tapControl("toasts.processingFailed");
  await screens.tapControl("gallery.title");
  await screens.tapControl("gallery.videos", "radio");
  await screens.saveScreenshot(
    "gallery-no-matches",
    screens.findByText("gallery.noVideos"),
  );
});
