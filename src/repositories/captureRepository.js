import { parseCapture } from "./captureSchema";
import { getCapturePaths, TOMBSTONE_SUFFIX } from "./paths";
import { getRowKey, removeCaptureKeys } from "./storageKeys";
import { writeTextAtomically } from "./temporaryFiles";

/** Returns one entry per id: its Capture, or null when the row is missing or corrupt. */
export async function readCaptureRows({ keyValueStore }, captureIds) {
  const texts = new Map(
    await keyValueStore.multiGet(captureIds.map(getRowKey)),
  );
  return captureIds.map((captureId) =>
    parseCapture(texts.get(getRowKey(captureId)), captureId),
  );
}

export async function readCaptureCopy({ files }, captureId) {
  return parseCapture(
    await files.readText(getCapturePaths(captureId).row),
    captureId,
  );
}

/** Writes the row, after the copy in the capture directory from which it can be rebuilt. */
export async function writeCapture(adapters, capture) {
  const text = JSON.stringify(capture);
  await writeTextAtomically(adapters, getCapturePaths(capture.id).row, text);
  await adapters.keyValueStore.setItem(getRowKey(capture.id), text);
}

export async function createCaptureDirectories({ files }, capture) {
  const paths = getCapturePaths(capture.id);
  await files.createDirectory(paths.sourceDirectory);
  await files.createDirectory(paths.trackDirectory);
  if (capture.kind === "video")
    await files.createDirectory(paths.eventsDirectory);
}

/** Returns the Capture fields that describe the raw source on disk. The camera chooses its file name. */
export async function findSource({ files }, captureId) {
  const { sourceDirectory } = getCapturePaths(captureId);
  for (const name of await files.listDirectory(sourceDirectory)) {
    const sourcePath = `${sourceDirectory}/${name}`;
    const sourceBytes = await files.getFileSize(sourcePath);
    if (sourceBytes > 0) return { sourcePath, sourceBytes };
  }
  return { sourcePath: null, sourceBytes: 0 };
}

/** Deletes the raw source and the frames extracted from it. Returns the changed Capture fields. */
export async function deleteSource({ files }, captureId) {
  const paths = getCapturePaths(captureId);
  await files.deleteEntry(paths.sourceDirectory);
  await files.deleteEntry(paths.temporaryDirectory);
  return { sourcePath: null, sourceBytes: 0 };
}

/** Commits a deletion with one rename. If `purgeCaptures` is then interrupted, launch recovery completes it. */
export async function moveToTombstone({ files }, captureId) {
  const { directory } = getCapturePaths(captureId);
  const isEmpty = (await files.listDirectory(directory)).length === 0;
  if (isEmpty) await files.deleteEntry(directory);
  else await files.moveEntry(directory, directory + TOMBSTONE_SUFFIX);
}

/** Removes the tombstones, temporary files and keys of `captureIds`. Files go first, to free space. */
export async function purgeCaptures(adapters, captureIds) {
  for (const paths of captureIds.map(getCapturePaths)) {
    await adapters.files.deleteEntry(paths.directory + TOMBSTONE_SUFFIX);
    await adapters.files.deleteEntry(paths.temporaryDirectory);
  }
  const purgedIds = new Set(captureIds);
  await removeCaptureKeys(adapters, (captureId) => purgedIds.has(captureId));
}
