import { Skia } from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeCamera } from "../../dev/adapters/fakeCamera";
import { POSE_REPLAYS } from "../../dev/adapters/fakePoseSource";
import {
  doublePressButton,
  getButton,
  getHeader,
  pressButton,
} from "./support/interactions";
import { advanceClock, performAction, renderApp } from "./support/renderApp";

const drawOverlay = jest.spyOn(require("@/overlay/drawOverlay"), "drawOverlay");
const drawCropGuide = jest.spyOn(
  require("@/overlay/drawCropGuide"),
  "drawCropGuide",
);

function getLiveView() {
  return screen.getByRole("image", { name: /^Live view/ });
}

/** Loops `poseFrames` until the text equivalent of the canvas has been refreshed. */
function replayPoses(app, poseFrames) {
  return performAction(
    () => app.camera.replayPoseFrames(poseFrames, { isLooping: true }),
    1000,
  );
}

describe("status", () => {
  function renderStartingCamera() {
    const camera = createFakeCamera({ isAutoReady: false });
    return renderApp("/", { adapters: createFakeAdapters({ camera }) });
  }

  test("a camera that is starting says so", async () => {
    await renderStartingCamera();
    expect(screen.getByText("Starting the camera…")).toBeVisible();
  });

  test("nothing can be captured while the camera is starting", async () => {
    await renderStartingCamera();
    expect(getButton("Take photo")).toBeDisabled();
    expect(getButton("Start recording")).toBeDisabled();
  });

  test.each([
    ["no-camera", "No camera found"],
    ["camera", "The camera stopped"],
  ])("the error %s shows the panel '%s'", async (code, title) => {
    const app = await renderApp();
    await performAction(() => app.camera.emitError(code));
    expect(getHeader(title)).toBeVisible();
  });

  test("a double tap on Retry restarts a failed camera", async () => {
    const app = await renderApp();
    await performAction(() => app.camera.emitError("camera"));
    await doublePressButton("Retry");
    expect(getButton("Take photo")).toBeEnabled();
  });

  test.each([
    ["model", /^The pose model didn’t load/],
    ["frame", /^Detection has stopped/],
  ])("a %s error shows a notice over a usable camera", async (code, text) => {
    const app = await renderApp();
    await performAction(() => app.camera.emitError(code));
    expect(screen.getByRole("alert")).toHaveTextContent(text);
    expect(getButton("Take photo")).toBeEnabled();
  });
});

describe("focus", () => {
  test.each(["Gallery", "Settings"])(
    "opening %s stops the camera and the sensors",
    async (name) => {
      const app = await renderApp();
      await pressButton(name);
      expect(app.camera.getProps().isActive).toBe(false);
      expect(app.sensors.getListenerCount()).toBe(0);
    },
  );

  test("returning starts the camera again", async () => {
    await renderApp();
    await pressButton("Gallery");
    await pressButton("Back");
    expect(getButton("Take photo")).toBeEnabled();
  });

  test("backgrounding stops the camera without unmounting it", async () => {
    const app = await renderApp();
    await performAction(() => app.lifecycle.setActive(false));
    expect(app.camera.getProps().isActive).toBe(false);
    expect(screen.getByTestId("camera-view")).toBeOnTheScreen();
  });
});

describe("text equivalent of the canvas", () => {
  test.each([
    ["empty", /^Live view\. FORM 8%\. PEOPLE 0\./],
    ["noLock", /^Live view\. FORM 42%\. PEOPLE 1\./],
    [
      "lock",
      /^Live view\. Lock: 17\/17 joints ≥ 50%, head strongest, FORM 75%/,
    ],
    ["twoPeople", /PEOPLE 2\./],
  ])("it describes the replay %s", async (replayName, description) => {
    await replayPoses(await renderApp(), POSE_REPLAYS[replayName]);
    expect(getLiveView()).toHaveAccessibleName(description);
  });

  test.each([
    ["magnetometer", /EMF 5\.0 µT\./],
    ["gyroscope", /EMF —\./],
  ])("with only a %s it matches %s", async (sensorName, description) => {
    const app = await renderApp();
    app.sensors.emitSample(sensorName, { x: 3, y: 4, z: 0 });
    await advanceClock(1000);
    expect(getLiveView()).toHaveAccessibleName(description);
  });

  test.each([
    ["en", /^Live view\. [A-Za-z].*\. FORM/],
    ["ja", /^Live view\. [\u3040-\u9fff]/],
    ["ar", /^Live view\. [\u0600-\u06ff]/],
  ])(
    "it includes a word in the language %s",
    async (wordLanguage, description) => {
      const app = await renderApp("/", {
        settings: { wordsEnabled: true, wordLanguage },
      });
      const { store } = app.services.liveOverlay;
      await performAction(() => {
        for (let second = 0; second < 20 && !store.getState().word; second++)
          jest.advanceTimersByTime(1000);
      }, 1000);
      expect(getLiveView()).toHaveAccessibleName(description);
    },
  );
});

describe("canvas", () => {
  test("nine pose and sensor updates redraw it without a React render", async () => {
    const app = await renderApp();
    await advanceClock(20);
    const initialRenderCount = app.getRenderCount();
    drawOverlay.mockClear();
    app.sensors.emitSample("magnetometer", { x: 30, y: 40, z: 0 });
    await performAction(
      () => app.camera.replayPoseFrames(POSE_REPLAYS.lockCycle),
      950,
    );
    expect(drawOverlay.mock.calls.length).toBeGreaterThanOrEqual(9);
    expect(app.getRenderCount() - initialRenderCount).toBe(0);
  });

  test("it receives the face box", async () => {
    await replayPoses(await renderApp(), POSE_REPLAYS.face);
    const [, , overlayState] = drawOverlay.mock.lastCall;
    expect(overlayState.pose.face).toEqual({
      x: 0.49,
      y: 0.245,
      w: 0.08,
      h: 0.065,
    });
  });

  test.each([true, false])(
    "the crop guide follows the setting %s",
    async (cropGuide) => {
      await renderApp("/", { settings: { aspect: "3:4", cropGuide } });
      await advanceClock(200);
      expect(drawCropGuide.mock.calls.length > 0).toBe(cropGuide);
    },
  );

  test("a look image is disposed after it is drawn", async () => {
    const app = await renderApp("/", { settings: { look: "thermal" } });
    const image = Skia.Surface.Make(9, 16).makeImageSnapshot();
    jest.spyOn(image, "dispose");
    await performAction(() => app.camera.getProps().onLookImage(image));
    expect(image.dispose).toHaveBeenCalledTimes(1);
  });
});
