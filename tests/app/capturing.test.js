import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { addPhotoLatency, addPromptLatency } from "./support/addLatency";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
  pressInOneBatch,
  queryButton,
} from "./support/interactions";
import { advanceClock, performAction, renderApp } from "./support/renderApp";

const READY_PHOTO = { name: /, Photo, Peak FORM/ };
const READY_VIDEO = { name: /, Video, 0:01, Peak FORM/ };

async function recordOneSecond() {
  await pressButton("Start recording");
  await advanceClock(1000);
}

describe("photo", () => {
  test("its toast opens the capture", async () => {
    await renderApp();
    await pressButton("Take photo");
    await pressButton(/Photo saved/);
    expect(getHeader("At that moment")).toBeVisible();
  });

  test("a double tap gives two photos", async () => {
    await renderApp();
    await doublePressButton("Take photo");
    await pressButton("Gallery");
    expect(screen.getAllByRole("link", READY_PHOTO)).toHaveLength(2);
  });

  test("leaving while it is in flight keeps it", async () => {
    addPhotoLatency(await renderApp());
    await pressButton("Take photo");
    await pressButton("Gallery");
    await advanceClock(200);
    expect(screen.getByRole("link", READY_PHOTO)).toBeVisible();
  });

  test("Switch camera while it is in flight keeps it", async () => {
    addPhotoLatency(await renderApp());
    await pressButton("Take photo");
    await pressButton("Switch camera");
    await advanceClock(200);
    expect(screen.getByText("Photo saved")).toBeVisible();
  });
});

test.each(["Take photo", "Start recording"])(
  "%s on a full disk shows Not enough space",
  async (name) => {
    const app = await renderApp();
    app.files.setFreeBytes(0);
    await pressButton(name);
    expect(screen.getByText("Not enough space")).toBeVisible();
  },
);

describe("recording", () => {
  test("the timer shows the elapsed time", async () => {
    await renderApp();
    await recordOneSecond();
    expect(screen.getByRole("timer")).toHaveAccessibleName("Recording, 00:01");
  });

  test("the aspect, the camera and the screen cannot be changed", async () => {
    await renderApp();
    await pressButton("Start recording");
    expect(queryButton(/^(Frame: 9:16|Switch camera|Settings)$/)).toBeNull();
    expect(getButton("Gallery")).toBeDisabled();
  });

  test("a mark appears in the video's log", async () => {
    await renderApp();
    await pressButton("Start recording");
    await pressButton("Mark this moment");
    await advanceClock(500);
    await pressButton("Stop recording");
    await pressButton(/Video ready/);
    expect(screen.getByText("You marked this moment")).toBeVisible();
  });

  test("double taps on start and stop give one video", async () => {
    await renderApp();
    await doublePressButton("Start recording");
    await advanceClock(1000);
    await doublePressButton("Stop recording");
    await pressButton("Gallery");
    expect(screen.getAllByRole("link", READY_VIDEO)).toHaveLength(1);
  });

  test("leaving while it starts records nothing", async () => {
    const app = await renderApp();
    addPhotoLatency(app);
    await pressInOneBatch(
      ["Take photo", "Start recording", "Gallery"].map(getButton),
    );
    expect(app.camera.isRecording()).toBe(false);
  });

  test("a camera error saves it", async () => {
    const app = await renderApp();
    await recordOneSecond();
    await performAction(() => app.camera.emitError("camera"));
    await pressButton("Gallery");
    expect(screen.getByRole("link", READY_VIDEO)).toBeVisible();
  });

  test("processing shows its progress while the camera stays usable", async () => {
    const app = await renderApp();
    app.compositor.pauseExports();
    await recordOneSecond();
    await pressButton("Stop recording");
    const [progressBar] = screen.getAllByRole("progressbar", {
      name: "Processing…",
    });
    expect(progressBar).toHaveAccessibilityValue({ now: 50 });
    expect(getButton("Start recording")).toBeEnabled();
  });
});

describe("sound", () => {
  test("the first video has sound after the prompt", async () => {
    const app = await renderApp();
    addPromptLatency(app, 500);
    await recordOneSecond();
    expect(screen.getByLabelText("Recording with sound")).toBeVisible();
    expect(app.camera.getProps().isAudioEnabled).toBe(true);
  });

  test("with sound off a granted microphone stays closed", async () => {
    const adapters = createFakeAdapters();
    adapters.permissions.setStatus("microphone", "granted");
    await renderApp("/", { adapters, settings: { soundEnabled: false } });
    await pressButton("Start recording");
    expect(screen.getByLabelText("Recording without sound")).toBeVisible();
    expect(adapters.camera.getProps().isAudioEnabled).toBe(false);
  });

  test("the notice for a denied microphone opens the system settings", async () => {
    const app = await renderApp();
    app.permissions.setStatus("microphone", "denied");
    await pressButton("Start recording");
    await pressButton(/Microphone access is off, so this video is silent/);
    expect(app.permissions.openSettingsCount).toBe(1);
  });

  test("a microphone request that rejects gives a silent recording", async () => {
    const app = await renderApp();
    jest
      .spyOn(app.permissions, "requestAccess")
      .mockRejectedValue(new Error("NO_ACTIVITY"));
    await pressButton("Start recording");
    expect(screen.getByLabelText("Recording without sound")).toBeVisible();
  });
});
