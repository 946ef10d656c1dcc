import {
  advanceTime,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";

installFakeClock();

async function holdField(app, microTesla, durationMs) {
  app.adapters.sensors.emitSample("magnetometer", {
    x: microTesla,
    y: 0,
    z: 0,
  });
  await advanceTime(durationMs);
  return app.liveOverlay.store.getState().reading;
}

test("a lock plays one haptic tap", async () => {
  const app = await createServiceDriver();
  await app.emitScores(Array(8).fill(0.7));
  expect(app.adapters.haptics.tapCount).toBe(1);
});

test("a pose is cleared after 1 s without an update", async () => {
  const app = await createServiceDriver();
  await app.emitScores([0.7, 0.7, 0.7]);
  await advanceTime(1000);
  expect(app.liveOverlay.store.getState()).toMatchObject({
    pose: null,
    lockReason: null,
  });
});

test("a pose that arrives after the camera stopped is ignored", async () => {
  const app = await createServiceDriver();
  app.camera.setFocused(false);
  await app.emitScores([0.7]);
  expect(app.liveOverlay.store.getState().pose).toBeNull();
});

test("sensors stop in the background", async () => {
  const app = await createServiceDriver();
  app.adapters.lifecycle.setActive(false);
  expect(app.adapters.sensors.getListenerCount()).toBe(0);
});

test("a field above the baseline raises energy", async () => {
  const app = await createServiceDriver();
  await holdField(app, 48, 2500);
  expect((await holdField(app, 73, 100)).energy).toBe(50);
});

test("resetting the baseline makes the current field the baseline", async () => {
  const app = await createServiceDriver();
  await holdField(app, 48, 2500);
  app.liveOverlay.resetBaseline();
  expect((await holdField(app, 73, 100)).energy).toBe(0);
});

test.each([
  [[80, 25], false],
  [[80, 10], true],
  [[10, 25], true],
  [[10, 40], false],
])("after the brightness values %j, dark is %s", async (values, expected) => {
  const app = await createServiceDriver();
  for (const brightness of values) await app.emitPersons([], { brightness });
  expect(app.liveOverlay.isDarkStore.getState()).toBe(expected);
});
