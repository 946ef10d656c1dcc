import { screen } from "@testing-library/react-native";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
  pressControl,
  pressSystemBack,
  typeText,
} from "./support/interactions";
import { performAction, renderApp } from "./support/renderApp";
import {
  captureFailedVideo,
  capturePhoto,
  captureVideo,
  renderDetail,
  storeCaptures,
} from "./support/storedCaptures";

async function renderProcessingVideo() {
  const app = await renderDetail(captureFailedVideo);
  app.compositor.pauseExports();
  await pressButton("Retry");
  return app;
}

async function enterTitle(text) {
  await pressButton("Rename");
  await typeText("Title", text);
}

describe("states", () => {
  test("a failed capture explains that its original is kept", async () => {
    await renderDetail(captureFailedVideo);
    expect(
      screen.getByText(
        /^Pareido closed before it was done\. The original is kept/,
      ),
    ).toBeVisible();
  });

  test("a processing capture cannot be shared or saved", async () => {
    await renderProcessingVideo();
    expect(getHeader("Processing…")).toBeVisible();
    expect(getButton("Share")).toBeDisabled();
    expect(getButton("Save to Photos")).toBeDisabled();
  });

  test("the player appears when processing ends", async () => {
    const app = await renderProcessingVideo();
    await performAction(app.compositor.resumeExports);
    expect(getButton("Play")).toBeVisible();
  });

  test("a missing file is explained", async () => {
    const { adapters, captures } = await storeCaptures([capturePhoto]);
    await adapters.files.deleteEntry(captures[0].filePath);
    await renderApp(`/gallery/${captures[0].id}`, { adapters });
    expect(getHeader("The file is missing")).toBeVisible();
  });

  test("an unknown id leads to the Gallery", async () => {
    const app = await renderApp("/gallery/unknown");
    expect(getHeader("Capture not found")).toBeVisible();
    await pressButton("Open Gallery");
    expect(app.getPathname()).toBe("/gallery");
  });
});

describe("sharing", () => {
  test("a double tap on Share shares one file named after the title", async () => {
    const app = await renderDetail(capturePhoto);
    await doublePressButton("Share");
    expect(app.sharing.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/\/Coat\.jpg$/) },
    ]);
  });

  test("the log is shared as CSV", async () => {
    const app = await renderDetail(captureVideo);
    await pressButton("More actions");
    await pressButton(/Share the log/);
    expect(app.sharing.sharedFiles).toMatchObject([{ mimeType: "text/csv" }]);
  });
});

describe("Save to Photos", () => {
  test("access is requested only at the tap", async () => {
    const app = await renderDetail(capturePhoto);
    expect(app.permissions.requests).toEqual([]);
    await pressButton("Save to Photos");
    expect(app.permissions.requests).toEqual(["photoLibrary"]);
  });

  test("the button then shows that the capture is saved", async () => {
    await renderDetail(capturePhoto);
    await pressButton("Save to Photos");
    expect(screen.getByLabelText("Saved to Photos")).toBeVisible();
  });

  test("a double tap saves one copy", async () => {
    const app = await renderDetail(capturePhoto);
    await doublePressButton("Save to Photos");
    expect(app.photoLibrary.savedFiles).toHaveLength(1);
  });

  test("the toast for denied access opens the system settings", async () => {
    const app = await renderDetail(capturePhoto);
    app.permissions.setStatus("photoLibrary", "denied");
    await pressButton("Save to Photos");
    await pressButton(/Pareido isn’t allowed to save to Photos/);
    expect(app.permissions.openSettingsCount).toBe(1);
  });
});

describe("rename", () => {
  test("the header shows the trimmed title", async () => {
    await renderDetail(capturePhoto);
    await enterTitle("  廊下の影 👻 ");
    await pressButton("Save");
    expect(getHeader("廊下の影 👻")).toBeVisible();
  });

  test.each([
    ["Enter a title.", "   "],
    ["Use 60 characters or fewer.", "a".repeat(61)],
  ])("an invalid title is refused with '%s'", async (message, text) => {
    await renderDetail(capturePhoto);
    await enterTitle(text);
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(getButton("Save")).toBeDisabled();
  });

  test("a failed save keeps the typed text", async () => {
    const app = await renderDetail(capturePhoto);
    app.files.setFreeBytes(0);
    await enterTitle("Landing");
    await pressButton("Save");
    expect(screen.getByText("Not enough space")).toBeVisible();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Landing");
  });

  test("the back button asks before it discards typed text", async () => {
    await renderDetail(capturePhoto);
    await enterTitle("Landing");
    await pressSystemBack();
    expect(screen.getByRole("alert")).toHaveTextContent(
      /^Keep the new title\?/,
    );
    await pressSystemBack();
    expect(getHeader("Coat")).toBeVisible();
  });

  test("a title given while processing survives its end", async () => {
    const app = await renderProcessingVideo();
    await enterTitle("Landing");
    await pressButton("Save");
    await performAction(app.compositor.resumeExports);
    expect(getHeader("Landing")).toBeVisible();
  });

  test("saving a sheet that was opened while processing keeps the capture ready", async () => {
    const app = await renderProcessingVideo();
    await enterTitle("Landing");
    await performAction(app.compositor.resumeExports);
    await pressButton("Save");
    expect(getButton("Play")).toBeVisible();
  });
});

describe("delete", () => {
  test("Cancel keeps the capture", async () => {
    await renderDetail(capturePhoto);
    await pressButton("Delete");
    expect(getHeader("Delete this capture?")).toBeVisible();
    await pressButton("Cancel");
    expect(getHeader("Coat")).toBeVisible();
  });

  test("a double tap on the confirmation ends in the empty Gallery", async () => {
    await renderDetail(captureVideo);
    await pressButton("Delete");
    await doublePressButton("Delete");
    expect(getHeader("No captures yet.")).toBeVisible();
  });

  test("deleting while processing leaves no file and no toast", async () => {
    const app = await renderProcessingVideo();
    await pressButton("Delete");
    await pressButton("Delete");
    expect(app.files.listFilePaths()).toEqual([]);
    expect(screen.queryByText(/^(Video ready|Couldn’t)/)).toBeNull();
  });

  test("the toast of a deleted capture is dismissed", async () => {
    await renderApp();
    await pressButton("Take photo");
    await pressButton("Gallery");
    await pressControl("link", /, Photo,/);
    await pressButton("Delete");
    expect(screen.getByText("Photo saved")).toBeVisible();
    await pressButton("Delete");
    expect(screen.queryByText("Photo saved")).toBeNull();
  });
});
