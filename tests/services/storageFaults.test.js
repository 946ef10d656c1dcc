import { readSummary } from "@/repositories/sessionLogRepository";
import { createSeededRandom } from "../../dev/createSeededRandom";
import {
  advanceTime,
  cloneStorage,
  createServiceDriver,
  installFakeClock,
} from "../support/createServiceDriver";
import { listViolationsAfterRelaunch } from "../support/listViolationsAfterRelaunch";

installFakeClock();

/**
 * Takes a photo, records, clips, renames and deletes. `onWrite(adapters, protectedIds)` runs before every
 * storage mutation; `protectedIds` are the finished recordings whose deletion has not been requested.
 */
async function runScenario(seed, onWrite) {
  const getRandom = createSeededRandom(seed);
  const app = await createServiceDriver({
    settings: { keepOriginals: seed % 2 === 1 },
  });
  const { camera, files, keyValueStore } = app.adapters;
  const protectedIds = new Set();
  const { recordVideo } = camera;
  camera.recordVideo = async (directoryPath) => {
    const result = await recordVideo(directoryPath);
    protectedIds.add(directoryPath.split("/")[1]);
    return result;
  };
  files.setMutationHook((operation) =>
    onWrite(app.adapters, [...protectedIds], operation),
  );
  keyValueStore.setMutationHook((operation) =>
    onWrite(app.adapters, [...protectedIds], operation),
  );

  await app.takePhoto();
  await app.startRecording();
  await app.emitScores(Array.from({ length: 5 }, () => 0.5 + getRandom() / 2));
  jest.advanceTimersByTime(11500 + Math.round(getRandom() * 2000));
  const video = await app.stopRecording();
  if (video?.status === "ready" && video.sourcePath) {
    const [lock] = (await readSummary(app.adapters, video)).strongestLocks;
    await app.captureActions.saveLockAsClip(video, lock);
    await advanceTime();
  }
  const listedIds = app.listCaptures().map((capture) => capture.id);
  const lostIds = [...protectedIds].filter((id) => !listedIds.includes(id));
  if (video) {
    await app.captureActions.renameCapture(video.id, "Hall");
    protectedIds.delete(video.id);
    await app.captureActions.deleteCaptures([video.id]);
  }
  jest.clearAllTimers();
  return { adapters: app.adapters, lostIds };
}

async function collectSnapshots(seed) {
  const snapshots = [];
  await runScenario(seed, (adapters, protectedIds) =>
    snapshots.push({ adapters: cloneStorage(adapters), protectedIds }),
  );
  expect(snapshots.length).toBeGreaterThan(60);
  return snapshots;
}

test.each([1, 2])(
  "a kill at any write loses and orphans nothing (seed %i)",
  async (seed) => {
    for (const [writeIndex, snapshot] of (
      await collectSnapshots(seed)
    ).entries()) {
      expect({
        writeIndex,
        violations: await listViolationsAfterRelaunch(snapshot),
      }).toEqual({ writeIndex, violations: [] });
    }
  },
);

test.each([3, 4])(
  "a disk that fills at any write loses and orphans nothing (seed %i)",
  async (seed) => {
    for (const writeIndex of (await collectSnapshots(seed)).keys()) {
      let writeCount = 0;
      let protectedSnapshot = null;
      const { adapters, lostIds } = await runScenario(
        seed,
        (current, protectedIds, operation) => {
          if (protectedIds.length > 0)
            protectedSnapshot = {
              adapters: cloneStorage(current),
              protectedIds,
            };
          if (writeCount++ < writeIndex) return;
          current.files.setFreeBytes(0);
          if (operation === "setItem")
            throw new Error("database or disk is full");
        },
      );
      const violations = [
        ...lostIds,
        ...(protectedSnapshot
          ? await listViolationsAfterRelaunch(protectedSnapshot)
          : []),
        ...(await listViolationsAfterRelaunch({
          adapters: cloneStorage(adapters),
          protectedIds: [],
        })),
      ];
      expect({ writeIndex, violations }).toEqual({
        writeIndex,
        violations: [],
      });
    }
  },
);
