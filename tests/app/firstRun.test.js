import { screen } from "@testing-library/react-native";
import { hideAsync } from "expo-splash-screen";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
  pressSystemBack,
} from "./support/interactions";
import { performAction, renderApp } from "./support/renderApp";
import { capturePhoto, storeCaptures } from "./support/storedCaptures";

function renderFirstRun(cameraStatus = "undetermined", url = "/") {
  const adapters = createFakeAdapters();
  adapters.permissions.setStatus("camera", cameraStatus);
  return renderApp(url, { adapters, settings: { onboarded: false } });
}

describe("launch", () => {
  test("the splash screen stays while the settings load", async () => {
    const adapters = createFakeAdapters();
    jest
      .spyOn(adapters.keyValueStore, "getItem")
      .mockReturnValue(new Promise(() => {}));
    await renderApp("/", { adapters });
    expect(hideAsync).not.toHaveBeenCalled();
  });

  test("the splash screen is hidden when the first screen is ready", async () => {
    await renderFirstRun();
    expect(hideAsync).toHaveBeenCalledTimes(1);
  });
});

describe("notice", () => {
  test("it says that false positives are the experience", async () => {
    await renderFirstRun();
    expect(
      screen.getByText("False positives are the experience"),
    ).toBeVisible();
  });

  test("no permission is requested before Continue", async () => {
    const app = await renderFirstRun();
    expect(app.permissions.requests).toEqual([]);
  });

  test.each(["/gallery", "/unknown"])(
    "the link %s leads to it",
    async (url) => {
      await renderFirstRun("undetermined", url);
      expect(getButton("Continue")).toBeVisible();
    },
  );

  test("a double tap on Continue opens a running camera", async () => {
    await renderFirstRun();
    await doublePressButton("Continue");
    expect(getButton("Take photo")).toBeEnabled();
  });

  test("Continue requests only the camera", async () => {
    const app = await renderFirstRun();
    await pressButton("Continue");
    expect(app.permissions.requests).toEqual(["camera"]);
  });

  test("the back button does not return to it", async () => {
    const app = await renderFirstRun();
    await pressButton("Continue");
    await pressSystemBack();
    expect(app.getPathname()).toBe("/");
  });
});

describe("camera denied", () => {
  test("the panel opens the system settings", async () => {
    const app = await renderFirstRun("denied");
    await pressButton("Continue");
    await pressButton("Open settings");
    expect(app.permissions.openSettingsCount).toBe(1);
  });

  test("the panel does not request access a second time", async () => {
    const app = await renderFirstRun("denied");
    await pressButton("Continue");
    expect(app.permissions.requests).toEqual(["camera"]);
  });

  test("returning with access granted starts the camera", async () => {
    const app = await renderFirstRun("denied");
    await pressButton("Continue");
    await performAction(() => app.lifecycle.setActive(false));
    app.permissions.setStatus("camera", "granted");
    await performAction(() => app.lifecycle.setActive(true));
    expect(getButton("Take photo")).toBeEnabled();
  });

  test("returning with access revoked shows the panel", async () => {
    const app = await renderApp();
    await performAction(() => app.lifecycle.setActive(false));
    app.permissions.setStatus("camera", "denied");
    await performAction(() => app.lifecycle.setActive(true));
    expect(getHeader("Pareido needs the camera")).toBeVisible();
  });

  test("a permission request that rejects shows the panel", async () => {
    const app = await renderFirstRun();
    jest
      .spyOn(app.permissions, "requestAccess")
      .mockRejectedValue(new Error("NO_ACTIVITY"));
    await pressButton("Continue");
    expect(getHeader("Pareido needs the camera")).toBeVisible();
  });

  test("existing captures stay reachable", async () => {
    const { adapters } = await storeCaptures([capturePhoto]);
    adapters.permissions.setStatus("camera", "denied");
    await renderApp("/", { adapters });
    await pressButton("Open Gallery");
    expect(screen.getByRole("link", { name: /^Coat/ })).toBeVisible();
  });
});
