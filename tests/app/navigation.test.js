import { screen } from "@testing-library/react-native";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
  pressControl,
  pressInOneBatch,
} from "./support/interactions";
import { renderApp } from "./support/renderApp";
import { capturePhoto, storeCaptures } from "./support/storedCaptures";

describe("double taps", () => {
  async function renderGallery() {
    const { adapters } = await storeCaptures([capturePhoto]);
    return renderApp("/gallery", { adapters });
  }

  test("on Gallery open one screen", async () => {
    const app = await renderApp();
    await doublePressButton("Gallery");
    await pressButton("Back");
    expect(app.getPathname()).toBe("/");
  });

  test("on a tile open one screen", async () => {
    const app = await renderGallery();
    const tile = screen.getByRole("link");
    await pressInOneBatch([tile, tile]);
    await pressButton("Back");
    expect(app.getPathname()).toBe("/gallery");
  });

  test("on Back close one screen", async () => {
    const app = await renderGallery();
    await pressControl("link", /^Coat/);
    await doublePressButton("Back");
    expect(app.getPathname()).toBe("/gallery");
  });
});

test("an unknown link leads to the camera", async () => {
  await renderApp("/unknown");
  expect(getHeader("There’s nothing here")).toBeVisible();
  await pressButton("Open camera");
  expect(getButton("Take photo")).toBeEnabled();
});

describe("error screen", () => {
  /** Returns adapters with a photo whose Capture detail throws on every render, and the URL of that screen. */
  async function storeUnrenderablePhoto() {
    const { adapters, captures } = await storeCaptures([capturePhoto]);
    const { getUri } = adapters.files;
    adapters.files.getUri = (path) => {
      if (path === captures[0].filePath)
        throw new Error("injected render error");
      return getUri(path);
    };
    return { adapters, url: `/gallery/${captures[0].id}` };
  }

  async function leaveErrorScreen() {
    expect(getHeader("Something went wrong")).toBeVisible();
    // React logs the error that the boundary caught.
    console.error.mockClear();
    await pressButton("Open camera");
  }

  test("it leads to a running camera", async () => {
    const { adapters } = await storeUnrenderablePhoto();
    await renderApp("/", { adapters });
    await pressButton("Gallery");
    await pressControl("link", /^Coat/);
    await leaveErrorScreen();
    expect(getButton("Take photo")).toBeEnabled();
  });

  test("it leads to the camera when the failing screen was the launch URL", async () => {
    const { adapters, url } = await storeUnrenderablePhoto();
    await renderApp(url, { adapters });
    await leaveErrorScreen();
    expect(getButton("Take photo")).toBeEnabled();
  });

  test("navigation works again after it", async () => {
    const { adapters, url } = await storeUnrenderablePhoto();
    await renderApp(url, { adapters });
    await leaveErrorScreen();
    await pressButton("Gallery");
    expect(getHeader("Gallery")).toBeVisible();
  });
});
