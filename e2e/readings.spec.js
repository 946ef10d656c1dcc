const { readViewfinderValue } = require("./support/camera");
const { tapButton } = require("./support/controls");
const { expect, test } = require("./support/fixtures");

const BASELINE_DURATION_MS = 2000;
// The magnitudes of the simulated fields, and the bound of their noise.
const EARTH_MICROTESLA = 47.6;
const MAGNET_MICROTESLA = 122.1;
const NOISE_MICROTESLA = 1.2;

const pollValue = (page, label) =>
  expect.poll(() => readViewfinderValue(page, label), { intervals: [200] });

test.beforeEach(async ({ app, page }) => {
  await app.open({ poses: "empty" });
  await pollValue(page, "EMF").toBeNear(EARTH_MICROTESLA, NOISE_MICROTESLA);
  await page.waitForTimeout(BASELINE_DURATION_MS);
});

test("acceptance 7: a magnet raises EMF and energy", async ({ app, page }) => {
  expect(await readViewfinderValue(page, "ENERGY")).toBeLessThan(5);

  await app.setOptions({ magnet: true });

  await pollValue(page, "EMF").toBeNear(MAGNET_MICROTESLA, NOISE_MICROTESLA);
  await pollValue(page, "ENERGY").toBeGreaterThanOrEqual(50);
});

test("tapping the readings makes the current field the baseline", async ({
  app,
  page,
}) => {
  await app.setOptions({ magnet: true });
  await pollValue(page, "ENERGY").toBeGreaterThanOrEqual(50);

  await tapButton(page, "Reset EMF baseline");
  await page.waitForTimeout(BASELINE_DURATION_MS);

  await pollValue(page, "ENERGY").toBeLessThan(5);
  await pollValue(page, "EMF").toBeNear(MAGNET_MICROTESLA, NOISE_MICROTESLA);
});
