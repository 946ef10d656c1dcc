import { screen } from "@testing-library/react-native";
import { videoPlayers } from "./support/fakeExpoVideo";
import {
  doublePressButton,
  getButton,
  getHeader,
  performGesture,
  pressButton,
  pressControl,
  pressSystemBack,
  queryButton,
} from "./support/interactions";
import {
  capturePhoto,
  captureVideo,
  renderDetail,
} from "./support/storedCaptures";

const INSPECT_LABEL = "Why it locked, 0:04";
const NEEDS_ORIGINAL = "Needs the original, which was removed";

const getCleanFrame = () =>
  screen.getByRole("image", { name: "What the camera saw" });

async function renderInspector(settings) {
  const app = await renderDetail(captureVideo, settings);
  await pressButton(INSPECT_LABEL);
  return app;
}

describe("inspector", () => {
  test("it gives the threshold above which the lock would not have fired", async () => {
    await renderInspector();
    expect(
      screen.getByText(/Above 88% this lock would not have fired\.$/),
    ).toBeVisible();
  });

  test("it lists all 17 confidences", async () => {
    await renderInspector();
    expect(screen.getAllByLabelText(/: 88%$/)).toHaveLength(17);
  });

  test("it shows the original's frame at the update that fired the lock", async () => {
    await renderInspector();
    const image = getCleanFrame().findByProps({ cachePolicy: "memory" });
    expect(image.props.source.uri).toMatch(/\/clean-4300\.jpg$/);
  });

  test("without an original it says that the frame was removed", async () => {
    await renderInspector({ keepOriginals: false });
    expect(getCleanFrame()).toHaveTextContent(/The original was removed/);
  });

  test("it opens from a photo", async () => {
    await renderDetail(capturePhoto);
    await pressButton(/Why it locked/);
    expect(
      screen.getByText(/Above 70% this figure can’t lock\.$/),
    ).toBeVisible();
  });

  test("it pauses the player", async () => {
    await renderDetail(captureVideo);
    await pressButton("Play");
    await pressButton(INSPECT_LABEL);
    expect(videoPlayers[0].playing).toBe(false);
  });

  test("an unreadable track is reported", async () => {
    const app = await renderDetail(captureVideo);
    jest.spyOn(app.files, "readText").mockRejectedValue(new Error("EIO"));
    await pressButton(INSPECT_LABEL);
    expect(
      screen.getByText("Couldn’t read this part of the capture."),
    ).toBeVisible();
  });

  test.each([
    ["the back button", pressSystemBack],
    ["the backdrop", () => pressButton("Close")],
    [
      "a downward drag",
      () =>
        performGesture(getHeader("Why it locked"), "Pan", [
          { translationY: 120 },
        ]),
    ],
  ])("%s closes only the sheet", async (_, closeSheet) => {
    await renderInspector();
    await closeSheet();
    expect(getHeader("Hall")).toBeVisible();
  });
});

describe("clip", () => {
  test("a double tap saves one clip", async () => {
    const app = await renderInspector();
    await doublePressButton("Save this lock as a clip");
    expect(app.compositor.videoJobs).toMatchObject([{ durationMs: 4900 }]);
  });

  test("its toast opens it", async () => {
    await renderInspector();
    await pressButton("Save this lock as a clip");
    await pressButton(/Video ready/);
    expect(getHeader("Hall (clip)")).toBeVisible();
  });

  test("a sheet of the source does not stay open over it", async () => {
    await renderInspector();
    await pressButton("Save this lock as a clip");
    await pressButton("Delete");
    await pressButton(/Video ready/);
    expect(screen.queryByText("Delete this capture?")).toBeNull();
  });

  test("it is unavailable without an original", async () => {
    await renderInspector({ keepOriginals: false });
    expect(screen.getByText(NEEDS_ORIGINAL)).toBeVisible();
    expect(getButton("Save this lock as a clip")).toBeDisabled();
  });
});

describe("Export again", () => {
  async function renderExportSheet() {
    const app = await renderDetail(capturePhoto);
    await pressButton("More actions");
    await pressButton(/Export again/);
    return app;
  }

  test("it exports with the chosen look and without readings", async () => {
    const app = await renderExportSheet();
    await pressControl("radio", "CRT");
    await pressControl("switch", "Readings");
    await pressButton("Export");
    expect(app.compositor.photoJobs).toMatchObject([
      { overlayState: { look: "crt", isReadingsVisible: false } },
    ]);
  });

  test("a double tap exports once", async () => {
    const app = await renderExportSheet();
    await doublePressButton("Export");
    expect(app.compositor.photoJobs).toHaveLength(1);
  });

  test("turning the overlay off disables its two parts", async () => {
    await renderExportSheet();
    await pressControl("switch", "Overlay");
    expect(
      screen.getAllByRole("switch", { disabled: true, checked: false }),
    ).toHaveLength(2);
  });

  test("it is unavailable without an original", async () => {
    await renderDetail(capturePhoto, { keepOriginals: false });
    await pressButton("More actions");
    expect(screen.getByText(NEEDS_ORIGINAL)).toBeVisible();
    expect(queryButton(/Export again/)).toBeNull();
  });
});
