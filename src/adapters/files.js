import { Directory, File, Paths } from "expo-file-system";
import {
  copyAsync,
  deleteAsync,
  getFreeDiskStorageAsync,
  readDirectoryAsync,
} from "expo-file-system/legacy";
import { getUri } from "./paths";

export { getUri };

/** Uses the legacy API because Directory.list builds a native object per entry on the JavaScript thread. */
export async function listDirectory(path) {
  const uri = getUri(path);
  return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
}

export async function createDirectory(path) {
  new Directory(getUri(path)).create({ intermediates: true, idempotent: true });
}

export async function getFileSize(path) {
  const file = new File(getUri(path));
  return file.exists ? file.size : null;
}

export async function readText(path) {
  const file = new File(getUri(path));
  return file.exists ? file.text() : null;
}

export function openReader(path) {
  const file = new File(getUri(path));
  // Android's open() creates a missing file.
  if (!file.exists) throw new Error(`File does not exist: path=${path}`);
  const handle = file.open();
  return {
    size: handle.size,
    readBytes(start, end) {
      handle.offset = start;
      return handle.readBytes(end - start);
    },
    close: () => handle.close(),
  };
}

export function openWriter(path) {
  const file = new File(getUri(path));
  file.create({ overwrite: true });
  const handle = file.open();
  return {
    writeBytes(bytes, position) {
      handle.offset = position;
      handle.writeBytes(bytes);
    },
    close: () => handle.close(),
  };
}

/** Writes through a handle, which throws after a short write; File.write ignores one on Android. */
export async function writeText(path, text) {
  const writer = openWriter(path);
  try {
    writer.writeBytes(new TextEncoder().encode(text), 0);
  } finally {
    writer.close();
  }
}

/** Uses the legacy API because File.copy runs on the JavaScript thread. */
export function copyFile(sourcePath, targetPath) {
  return copyAsync({ from: getUri(sourcePath), to: getUri(targetPath) });
}

export async function moveEntry(sourcePath, targetPath) {
  const sourceUri = getUri(sourcePath);
  const { exists, isDirectory } = Paths.info(sourceUri);
  if (!exists)
    throw new Error(`Entry does not exist: sourcePath=${sourcePath}`);

  const Entry = isDirectory ? Directory : File;
  const target = new Entry(getUri(targetPath));
  if (target.exists) {
    // Directory.move would nest the source inside an existing target.
    if (isDirectory)
      throw new Error(`Directory exists: targetPath=${targetPath}`);
    target.delete();
  }
  new Entry(sourceUri).move(target);
}

/** Uses the legacy API because Directory.delete runs on the JavaScript thread. */
export function deleteEntry(path) {
  return deleteAsync(getUri(path), { idempotent: true });
}

/** Unlike Paths.availableDiskSpace, this includes the space that iOS can purge. */
export function getFreeBytes() {
  return getFreeDiskStorageAsync();
}
