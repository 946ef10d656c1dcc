import "./fakes/installFakes";
import { fakeTflite } from "./fakes/fastTflite";
import { fakeCamera } from "./fakes/visionCamera";
import { renderCameraView } from "./renderCameraView";

jest.useFakeTimers();

/** Returns loadModels from a new module instance, whose cache is empty. */
function importLoadModels() {
  let loadModels;
  jest.isolateModules(() => {
    ({ loadModels } = require("@/adapters/camera/loadModels"));
  });
  return loadModels;
}

test("each model is loaded once", async () => {
  const loadModels = importLoadModels();
  await Promise.all([loadModels(), loadModels()]);
  await loadModels();
  expect(fakeTflite.loadedNames).toEqual(["body", "counter", "face"]);
});

test("loading is retried after a failure", async () => {
  const loadModels = importLoadModels();
  fakeTflite.loadError = new Error("Invalid model");
  await loadModels().catch(() => {});
  fakeTflite.loadError = null;
  expect(Object.keys(await loadModels())).toEqual(["body", "counter", "face"]);
});

test("the camera reports a load failure and keeps running", async () => {
  fakeTflite.loadError = new Error("Invalid model");
  const { props } = await renderCameraView();
  expect(props.onError.mock.calls).toEqual([
    [{ code: "model", message: "Invalid model" }],
  ]);
  expect(fakeCamera.view.hardware.isRunning).toBe(true);
});
