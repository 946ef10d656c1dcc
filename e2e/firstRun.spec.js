const { getViewfinder } = require("./support/camera");
const { getControl, tapButton } = require("./support/controls");
const { expect, test } = require("./support/fixtures");

const FRESH_INSTALL = { poses: "empty", settings: { onboarded: false } };

test("acceptance 1: denied camera access blocks the app until it is granted in the system settings", async ({
  app,
  page,
}) => {
  await app.open({ ...FRESH_INSTALL, cameraPermission: "denied" });

  await tapButton(page, "Continue");

  await expect(page.getByText("Pareido needs the camera")).toBeVisible();
  await expect(getControl(page, "button", "Take photo")).toBeHidden();
  expect(await app.listPermissionRequests()).toEqual(["camera"]);

  await tapButton(page, "Open settings");

  await expect(getViewfinder(page)).toBeVisible();
});

test("acceptance 2: the Gallery of a fresh install shows the empty state", async ({
  app,
  page,
}) => {
  await app.open({ ...FRESH_INSTALL, cameraPermission: "undetermined" });
  await tapButton(page, "Continue");

  await tapButton(page, "Gallery");

  await expect(page.getByText("No captures yet.")).toBeVisible();
  await expect(
    page.getByText("Point the camera somewhere quiet."),
  ).toBeVisible();
});
