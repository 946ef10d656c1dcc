// The in-memory disk that every fake library shares. Its paths are absolute.
import { dirname } from "node:path";
import { Platform } from "react-native";

export const { DOCUMENTS_PATH, CACHE_PATH } = Platform.select({
  ios: {
    DOCUMENTS_PATH: "/var/mobile/Containers/Data/Application/0A1B/Documents",
    CACHE_PATH: "/var/mobile/Containers/Data/Application/0A1B/Library/Caches",
  },
  android: {
    DOCUMENTS_PATH: "/data/user/0/app.pareido.camera/files",
    CACHE_PATH: "/data/user/0/app.pareido.camera/cache",
  },
});

const DIRECTORY = Symbol("directory");
const entries = new Map();

function listTree(path) {
  return [...entries.keys()].filter(
    (key) => key === path || key.startsWith(`${path}/`),
  );
}

export const fakeDisk = {
  freeBytes: 0,
  isDirectory: (path) => entries.get(path) === DIRECTORY,
  isFile: (path) => entries.has(path) && !fakeDisk.isDirectory(path),
  listChildren: (path) => listTree(path).filter((key) => dirname(key) === path),
  listFiles: (path) => listTree(path).filter(fakeDisk.isFile),
  deleteTree: (path) => listTree(path).forEach((key) => entries.delete(key)),

  createDirectory(path) {
    for (let key = path; key !== "/"; key = dirname(key))
      entries.set(key, DIRECTORY);
  },

  readFile(path) {
    if (!fakeDisk.isFile(path)) throw new Error(`No such file: ${path}`);
    return entries.get(path);
  },

  /** Writes as much as fits in `freeBytes`, then throws if that was not everything. */
  writeFile(path, bytes) {
    if (!fakeDisk.isDirectory(dirname(path)))
      throw new Error(`No parent directory: ${path}`);
    const availableBytes =
      fakeDisk.freeBytes + (entries.get(path)?.length ?? 0);
    const writtenBytes = new Uint8Array(bytes).slice(0, availableBytes);
    entries.set(path, writtenBytes);
    fakeDisk.freeBytes = availableBytes - writtenBytes.length;
    if (writtenBytes.length < bytes.length)
      throw new Error("No space left on device");
  },

  moveTree(sourcePath, targetPath) {
    if (entries.has(targetPath) || !fakeDisk.isDirectory(dirname(targetPath))) {
      throw new Error(`Invalid move target: ${targetPath}`);
    }
    for (const key of listTree(sourcePath)) {
      entries.set(targetPath + key.slice(sourcePath.length), entries.get(key));
      entries.delete(key);
    }
  },
};

/** Returns the path of a file URI. Like java.net.URI, it rejects unescaped characters. */
export function parseFileUri(uri) {
  if (!uri.startsWith("file:///") || /[ "<>[\\\]^`{|}#?]/.test(uri)) {
    throw new Error(`Invalid file URI: ${uri}`);
  }
  return decodeURIComponent(uri.slice("file://".length)).replace(/\/$/, "");
}

/** Throws unless the platform's media framework can open `path`. AVFoundation goes by the extension. */
export function assertVideoFile(path) {
  fakeDisk.readFile(path);
  if (Platform.OS === "ios" && !/\.(mp4|mov)$/.test(path)) {
    throw new Error(`No video track for path: ${path}`);
  }
}

export function resetDisk() {
  entries.clear();
  fakeDisk.freeBytes = 64e9;
  fakeDisk.createDirectory(DOCUMENTS_PATH);
  fakeDisk.createDirectory(CACHE_PATH);
}
