import { buildCapture } from "@/repositories/captureSchema";
import { getCapturePaths } from "@/repositories/paths";
import { writeEventChunk } from "@/repositories/sessionLogRepository";
import { getRowKey } from "@/repositories/storageKeys";
import { createCaptureId } from "@/utils/createCaptureId";
import { createFakeAdapters } from "../../../dev/adapters/fakeAdapters";
import {
  cloneStorage,
  createServiceDriver,
} from "../../support/createServiceDriver";
import { renderApp } from "./renderApp";

// Each capture* function makes one titled capture through the service driver `driver`.

async function setTitle(driver, capture, title) {
  await driver.captureActions.renameCapture(capture.id, title);
}

/** "Coat": a photo with a lock at FORM 70%. */
export async function capturePhoto(driver) {
  await driver.emitScores([0.7, 0.7, 0.7]);
  await setTitle(driver, await driver.takePhoto(), "Coat");
  await driver.emitScores([0.1, 0.1, 0.1]);
}

/** "Hall": 6 s, with a lock of FORM 63% at 1.1 s, a mark at 3 s and a lock of FORM 88% at 4.1 s. */
export async function captureVideo(driver) {
  const emitSecond = (score) => driver.emitScores(Array(10).fill(score));
  await driver.startRecording();
  for (const score of [0.1, 0.63, 0.1]) await emitSecond(score);
  driver.recording.addMark();
  for (const score of [0.1, 0.88, 0.1]) await emitSecond(score);
  await setTitle(driver, await driver.stopRecording(), "Hall");
}

/** "Attic": 2 s that hold only readings. */
export async function captureVideoWithoutLocks(driver) {
  await setTitle(driver, await driver.recordVideo(2000), "Attic");
}

/** A video whose row and log span two hours, with one mark in each of `minutes`. */
export async function captureTwoHourVideo(driver, minutes) {
  const { id } = await driver.recordVideo();
  await driver.library.updateCapture(id, { durationMs: 7200000 });
  for (const minute of minutes) {
    const mark = { kind: "mark", t: minute * 60000 };
    await writeEventChunk(driver.adapters, id, minute, [mark]);
  }
}

/** "Cellar": 2 s whose processing the relaunch interrupts. It must be the last capture. */
export async function captureFailedVideo(driver) {
  driver.adapters.compositor.pauseExports();
  await setTitle(driver, await driver.recordVideo(2000), "Cellar");
}

/** Runs `captureFunctions` in an earlier launch. Returns new `adapters` over its storage, and its `captures`. */
export async function storeCaptures(captureFunctions, settings) {
  const driver = await createServiceDriver({ settings });
  for (const createCapture of captureFunctions) await createCapture(driver);
  return {
    adapters: cloneStorage(driver.adapters),
    captures: driver.listCaptures(),
  };
}

/** Launches the app on Capture detail of what `createCapture` stored under `settings`. */
export async function renderDetail(createCapture, settings) {
  const { adapters, captures } = await storeCaptures([createCapture], settings);
  return renderApp(`/gallery/${captures[0].id}`, { adapters });
}

/** Returns adapters that hold the rows of "Photo 1" (newest) to "Photo <count>", a second apart. */
export function storePhotoRows(count) {
  const adapters = createFakeAdapters();
  for (let number = 1; number <= count; number++) {
    const id = createCaptureId(Date.now() - number * 1000, crypto.randomUUID());
    const title = `Photo ${number}`;
    const capture = buildCapture({ id, kind: "photo", status: "ready", title });
    adapters.files.createDirectory(getCapturePaths(id).directory);
    adapters.keyValueStore.entries.set(getRowKey(id), JSON.stringify(capture));
  }
  return adapters;
}
