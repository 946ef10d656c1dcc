import {
  CAPTURES_DIRECTORY,
  TEMPORARY_DIRECTORY,
  TOMBSTONE_SUFFIX,
} from "@/repositories/paths";
import { removeCaptureKeys } from "@/repositories/storageKeys";
import { isCaptureId } from "@/utils/createCaptureId";

/**
 * Removes temporary files, tombstones and keys without a directory. Returns the ids of all capture
 * directories, newest first. No capture may be created until it has finished.
 */
export async function recoverStorage(adapters) {
  const { files } = adapters;
  const names = await files.listDirectory(CAPTURES_DIRECTORY);
  const captureIds = new Set(names.filter(isCaptureId));
  const tombstonePaths = names
    .filter((name) => name.endsWith(TOMBSTONE_SUFFIX))
    .map((name) => `${CAPTURES_DIRECTORY}/${name}`);

  // A failed removal must not hide the captures; the next launch repeats it.
  await Promise.allSettled([
    ...[TEMPORARY_DIRECTORY, ...tombstonePaths].map((path) =>
      files.deleteEntry(path),
    ),
    removeCaptureKeys(adapters, (captureId) => !captureIds.has(captureId)),
  ]);
  return [...captureIds].sort().reverse();
}
