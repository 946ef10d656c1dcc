import { screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../../dev/adapters/fakeAdapters";
import { createFakeCamera } from "../../dev/adapters/fakeCamera";
import { createFakePoseFrame } from "../../dev/adapters/fakePoseSource";
import {
  adjustControl,
  doublePressButton,
  getButton,
  performGesture,
  pressButton,
  pressControl,
  queryButton,
  setLayout,
} from "./support/interactions";
import { advanceClock, performAction, renderApp } from "./support/renderApp";

function renderDevice(capabilities) {
  const { files, system } = createFakeAdapters();
  const camera = createFakeCamera({ files, system, capabilities });
  return renderApp("/", {
    adapters: createFakeAdapters({ files, system, camera }),
  });
}

function emitDarkFrame(app) {
  return performAction(() =>
    app.camera.emitPoseFrame(createFakePoseFrame([], { brightness: 5 })),
  );
}

test.each([
  ["switch", "Torch", { hasTorch: false }],
  ["button", "Zoom: 1×", { maxZoom: 1 }],
  ["button", "Switch camera", { canFlip: false }],
])("the %s '%s' is absent with %j", async (role, name, capabilities) => {
  await renderDevice(capabilities);
  expect(getButton("Take photo")).toBeEnabled();
  expect(screen.queryByRole(role, { name })).toBeNull();
});

describe("torch", () => {
  test("it survives photo, record, stop and resume", async () => {
    const app = await renderApp();
    await pressControl("switch", "Torch");
    const torchStates = [];
    for (const name of ["Take photo", "Start recording", "Stop recording"]) {
      await pressButton(name);
      await advanceClock(200);
      torchStates.push(app.camera.getProps().isTorchOn);
    }
    await performAction(() => app.lifecycle.setActive(false));
    await performAction(() => app.lifecycle.setActive(true));
    torchStates.push(app.camera.getProps().isTorchOn);
    expect(torchStates).toEqual([true, true, true, true]);
  });

  test("the Too dark hint turns it on", async () => {
    await emitDarkFrame(await renderApp());
    await pressButton("Turn on torch");
    expect(screen.getByRole("switch", { name: "Torch" })).toBeChecked();
  });

  test("the Too dark hint does not offer a torch that the device lacks", async () => {
    await emitDarkFrame(await renderDevice({ hasTorch: false }));
    expect(screen.getByRole("alert")).toHaveTextContent("Too dark");
    expect(queryButton("Turn on torch")).toBeNull();
  });
});

describe("lens", () => {
  test("the zoom button steps through 2× and 4× back to 1×", async () => {
    const app = await renderApp();
    const zooms = [];
    for (const name of ["Zoom: 1×", "Zoom: 2×", "Zoom: 4×"]) {
      await pressButton(name);
      zooms.push(app.camera.getProps().zoom);
    }
    expect(zooms).toEqual([2, 4, 1]);
  });

  test.each([
    [3, 3],
    [20, 8],
  ])("a pinch of scale %d zooms to %d", async (scale, expectedZoom) => {
    const app = await renderApp();
    await performGesture(screen.getByTestId("camera-view"), "Pinch", [
      { scale: 1 },
      { scale: 1 },
      { scale },
    ]);
    expect(app.camera.getProps().zoom).toBe(expectedZoom);
  });

  test.each([
    [true, [{ x: 120, y: 300 }]],
    [false, []],
  ])("with canFocus %s a tap focuses at %j", async (canFocus, expected) => {
    const app = await renderDevice({ canFocus });
    await performGesture(screen.getByTestId("camera-view"), "Tap", [
      { x: 120, y: 300 },
    ]);
    expect(app.camera.focusPoints).toEqual(expected);
  });

  test("Switch camera selects the front camera at 1×", async () => {
    const app = await renderApp();
    await pressButton("Zoom: 1×");
    await pressButton("Switch camera");
    expect(app.camera.getProps()).toMatchObject({ facing: "front", zoom: 1 });
  });

  test("a double tap on Switch camera leaves the camera usable", async () => {
    await renderApp();
    await doublePressButton("Switch camera");
    expect(getButton("Take photo")).toBeEnabled();
  });
});

describe("threshold slider", () => {
  const getSlider = () => screen.getByRole("adjustable", { name: "Threshold" });

  test.each([
    ["increment", 0.5, "55%"],
    ["decrement", 0.5, "45%"],
    ["increment", 0.88, "90%"],
    ["decrement", 0.1, "10%"],
  ])(
    "a screen reader's %s from %d gives %s",
    async (action, threshold, text) => {
      await renderApp("/", { settings: { threshold } });
      await adjustControl(getSlider(), action);
      expect(getSlider()).toHaveAccessibilityValue({ min: 10, max: 90, text });
    },
  );

  // In a slider of width 224, the centre of the thumb travels from x = 12 to x = 212.
  test.each([
    ["Tap", [{ x: 62 }], 0.3],
    ["Pan", [{ x: 112 }, { x: 130 }, { x: 162 }], 0.7],
    ["Pan", [{ x: 112 }, { x: 130 }, { x: 900 }], 0.9],
  ])(
    "a %s over %j sets the detector's threshold to %d",
    async (type, events, expected) => {
      const app = await renderApp();
      await setLayout(getSlider(), { width: 224, height: 44 });
      await performGesture(getSlider(), type, events);
      expect(app.camera.getProps().threshold).toBe(expected);
    },
  );
});

test.each(["Thermal", "Night", "CRT"])(
  "the look %s requests frames to shade",
  async (name) => {
    const app = await renderApp();
    await pressControl("radio", name);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      name,
    );
    expect(app.camera.getProps().isLookEnabled).toBe(true);
  },
);

test("the aspect button cycles through 3:4, the 750×1334 screen and 9:16", async () => {
  const app = await renderApp();
  const ratios = [];
  for (const name of ["Frame: 9:16", "Frame: 3:4", "Frame: Full"]) {
    await pressButton(name);
    ratios.push(app.camera.getProps().aspectRatio);
  }
  expect(ratios).toEqual([3 / 4, 750 / 1334, 9 / 16]);
});

test("the Words switch says when to expect a word", async () => {
  await renderApp();
  await pressControl("switch", "Words");
  expect(
    screen.getByText("Words on: a random one every 10–20 s"),
  ).toBeVisible();
});

test("tapping the readings resets the EMF baseline", async () => {
  await renderApp();
  await pressButton("Reset EMF baseline");
  expect(screen.getByText("EMF baseline reset")).toBeVisible();
});

test("hidden readings cannot be tapped", async () => {
  await renderApp("/", { settings: { readingsOverlay: false } });
  expect(queryButton("Reset EMF baseline")).toBeNull();
});
