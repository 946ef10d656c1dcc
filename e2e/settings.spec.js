const {
  dragSlider,
  getControl,
  tapButton,
  tapRadio,
  tapSwitch,
} = require("./support/controls");
const { expect, test } = require("./support/fixtures");

const SWITCH_DEFAULTS = {
  "Show words": false,
  Sound: true,
  "Crop guide": true,
  "Photo on lock": false,
  "Show readings": true,
  "Keep originals": true,
};

test("every setting survives a restart", async ({ app, page }) => {
  await app.open({ path: "/settings", poses: "empty" });
  const slider = getControl(page, "slider", "Threshold");
  await dragSlider(slider, 0.5, 1);
  await tapButton(page, /Word language/);
  await tapRadio(page, /Deutsch/);
  await tapRadio(page, "3:4");
  await tapRadio(page, "CRT");
  for (const name of Object.keys(SWITCH_DEFAULTS)) await tapSwitch(page, name);

  await app.reload();

  await expect(slider).toHaveAttribute("aria-valuenow", "90");
  await expect(getControl(page, "button", /Word language/)).toContainText(
    "Deutsch",
  );
  await expect(getControl(page, "radio", "3:4")).toBeChecked();
  await expect(getControl(page, "radio", "CRT")).toBeChecked();
  for (const [name, defaultValue] of Object.entries(SWITCH_DEFAULTS)) {
    await expect(getControl(page, "switch", name)).toBeChecked({
      checked: !defaultValue,
    });
  }
});
