import { fireEvent, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
  pressControl,
  pressSystemBack,
  scrollList,
} from "./support/interactions";
import { performAction, renderApp } from "./support/renderApp";
import {
  captureFailedVideo,
  capturePhoto,
  captureVideo,
  storeCaptures,
  storePhotoRows,
} from "./support/storedCaptures";

const VIDEO_LABEL = "Hall, Video, 0:06, Peak FORM 88%";
const PHOTO_LABEL = "Coat, Photo, Peak FORM 70%";

async function renderGallery(captureFunctions = [capturePhoto, captureVideo]) {
  const { adapters } = await storeCaptures(captureFunctions);
  return renderApp("/gallery", { adapters });
}

function listTileLabels() {
  return screen
    .queryAllByRole("link")
    .map((tile) => tile.props.accessibilityLabel);
}

describe("states", () => {
  test("a placeholder shows while captures load", async () => {
    const adapters = createFakeAdapters();
    jest
      .spyOn(adapters.files, "listDirectory")
      .mockReturnValue(new Promise(() => {}));
    await renderApp("/gallery", { adapters });
    expect(screen.getByRole("progressbar", { name: "Loading…" })).toBeVisible();
  });

  test("the empty state leads to the camera", async () => {
    const app = await renderApp("/gallery");
    expect(getHeader("No captures yet.")).toBeVisible();
    await pressButton("Open camera");
    expect(app.getPathname()).toBe("/");
  });

  test("Retry loads the captures after a read error", async () => {
    const { adapters } = await storeCaptures([capturePhoto]);
    const multiGet = jest
      .spyOn(adapters.keyValueStore, "multiGet")
      .mockRejectedValue(new Error("database is locked"));
    await renderApp("/gallery", { adapters });
    multiGet.mockRestore();
    await pressButton("Retry");
    expect(listTileLabels()).toEqual([PHOTO_LABEL]);
  });

  test("tiles are newest first, with kind, duration and peak FORM", async () => {
    await renderGallery();
    expect(listTileLabels()).toEqual([VIDEO_LABEL, PHOTO_LABEL]);
  });

  test("tiles are grouped by day", async () => {
    const advanceOneDay = () => jest.setSystemTime(Date.now() + 86400000);
    await renderGallery([capturePhoto, advanceOneDay, capturePhoto]);
    const titles = screen
      .getAllByRole("header")
      .map((header) => header.props.children);
    expect(titles).toEqual(["Gallery", "Today", "Yesterday"]);
  });

  test("Retry moves a failed tile to processing", async () => {
    const app = await renderGallery([captureFailedVideo]);
    expect(listTileLabels()).toEqual(["Cellar, Video, 0:02, Couldn’t finish"]);
    app.compositor.pauseExports();
    await pressButton(/^Retry/);
    expect(listTileLabels()).toEqual(["Cellar, Video, 0:02, Processing…"]);
  });

  test("a double tap on Retry exports once", async () => {
    const app = await renderGallery([captureFailedVideo]);
    await doublePressButton(/^Retry/);
    expect(app.compositor.videoJobs).toHaveLength(1);
  });
});

describe("filters", () => {
  test.each([
    ["Videos", VIDEO_LABEL],
    ["Photos", PHOTO_LABEL],
  ])("%s lists only that kind", async (name, label) => {
    await renderGallery();
    await pressControl("radio", name);
    expect(listTileLabels()).toEqual([label]);
  });

  test("a filter without matches offers Show all", async () => {
    await renderGallery([capturePhoto]);
    await pressControl("radio", "Videos");
    expect(getHeader("No videos yet.")).toBeVisible();
    await pressButton("Show all");
    expect(listTileLabels()).toEqual([PHOTO_LABEL]);
  });
});

describe("paging", () => {
  // Each row is 160 high. A day heading and 36 tiles make 13 rows; with 48 tiles there are 17.
  const scrollToRow = (rowNumber) =>
    scrollList(screen.getAllByRole("link")[0], rowNumber * 160);
  const countLoadedRows = (app) =>
    app.services.library.store.getState().captures.length;

  test("of 5,000 captures, 48 rows are read and 21 tiles rendered", async () => {
    const adapters = storePhotoRows(5000);
    const multiGet = jest.spyOn(adapters.keyValueStore, "multiGet");
    await renderApp("/gallery", { adapters });
    expect(multiGet.mock.calls.flat(2)).toHaveLength(48);
    expect(listTileLabels()).toHaveLength(21);
  });

  test("scrolling to the end reads one more page", async () => {
    const app = await renderApp("/gallery", { adapters: storePhotoRows(200) });
    await scrollToRow(13);
    expect(countLoadedRows(app)).toBe(96);
  });

  test("scrolling to the end again retries a page that could not be read", async () => {
    const app = await renderApp("/gallery", { adapters: storePhotoRows(200) });
    const multiGet = jest
      .spyOn(app.keyValueStore, "multiGet")
      .mockRejectedValue(new Error("database is locked"));
    for (const rowNumber of [13, 17, 5]) await scrollToRow(rowNumber);
    multiGet.mockRestore();
    await scrollToRow(17);
    expect(countLoadedRows(app)).toBe(96);
  });

  test("deleting every loaded capture loads the next page", async () => {
    const app = await renderApp("/gallery", { adapters: storePhotoRows(49) });
    const { library, captureActions } = app.services;
    const captureIds = library.store.getState().captures.map(({ id }) => id);
    await performAction(() => captureActions.deleteCaptures(captureIds));
    expect(listTileLabels()).toEqual(["Photo 49, Photo, Peak FORM 0%"]);
  });
});

describe("selection", () => {
  async function renderSelection() {
    const app = await renderGallery();
    const tile = screen.getByRole("link", { name: PHOTO_LABEL });
    await performAction(() => fireEvent(tile, "longPress"));
    return app;
  }

  test("a long press selects the tile", async () => {
    await renderSelection();
    expect(
      screen.getByRole("checkbox", { checked: true }),
    ).toHaveAccessibleName(PHOTO_LABEL);
  });

  test("an empty selection cannot be deleted", async () => {
    await renderGallery();
    await pressButton("Select");
    expect(getButton("Delete selected")).toBeDisabled();
  });

  test("the confirmation counts the selected captures", async () => {
    await renderSelection();
    await pressControl("checkbox", VIDEO_LABEL);
    await pressButton("Delete selected");
    expect(getHeader("Delete 2 captures?")).toBeVisible();
  });

  test("a double tap on Delete removes only the selection", async () => {
    await renderSelection();
    await pressButton("Delete selected");
    await doublePressButton("Delete");
    expect(listTileLabels()).toEqual([VIDEO_LABEL]);
  });

  test.each([
    ["button", "Cancel selection"],
    ["radio", "Videos"],
  ])("the %s '%s' ends it", async (role, name) => {
    await renderSelection();
    await pressControl(role, name);
    expect(getHeader("Gallery")).toBeVisible();
  });

  test("the back button closes the sheet, the selection and the screen in turn", async () => {
    const app = await renderSelection();
    await pressButton("Delete selected");
    await pressSystemBack();
    expect(getHeader("1 selected")).toBeVisible();
    await pressSystemBack();
    expect(getHeader("Gallery")).toBeVisible();
    await pressSystemBack();
    expect(app.getPathname()).toBe("/");
  });
});
