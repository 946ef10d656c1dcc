import { getCapturePaths, TEMPORARY_DIRECTORY } from "./paths";

/** Writes `text` under a temporary name and moves it, so that `path` never holds a partial file. */
export async function writeTextAtomically({ files, system }, path, text) {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${system.createId()}.tmp`;
  try {
    await files.createDirectory(TEMPORARY_DIRECTORY);
    await files.writeText(temporaryPath, text);
    await files.moveEntry(temporaryPath, path);
  } catch (error) {
    await files.deleteEntry(temporaryPath);
    throw error;
  }
}

/** Creates an empty directory that is removed with the capture, and at the next launch at the latest. */
export async function createTemporaryDirectory({ files, system }, captureId) {
  const directory = `${getCapturePaths(captureId).temporaryDirectory}/${system.createId()}`;
  await files.createDirectory(directory);
  return directory;
}
