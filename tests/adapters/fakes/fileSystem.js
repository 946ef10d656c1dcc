// A fake of expo-file-system and of its legacy API.
import { basename, dirname } from "node:path";
import { Platform } from "react-native";
import { DOCUMENTS_PATH, fakeDisk, parseFileUri } from "./disk";

class FileHandle {
  offset = 0;

  constructor(path) {
    this.path = path;
  }
  get size() {
    return fakeDisk.readFile(this.path).length;
  }
  readBytes(length) {
    const bytes = fakeDisk
      .readFile(this.path)
      .slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }
  writeBytes(bytes) {
    const contents = new Uint8Array(
      Math.max(this.size, this.offset + bytes.length),
    );
    contents.set(fakeDisk.readFile(this.path));
    contents.set(bytes, this.offset);
    this.offset += bytes.length;
    fakeDisk.writeFile(this.path, contents);
  }
  close() {
    this.path = null;
  }
}

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = parseFileUri(uri);
  }
}

export class File extends Entry {
  get exists() {
    return fakeDisk.isFile(this.path);
  }
  get size() {
    return this.exists ? fakeDisk.readFile(this.path).length : 0;
  }
  async bytes() {
    return fakeDisk.readFile(this.path).slice();
  }
  async text() {
    return Buffer.from(fakeDisk.readFile(this.path)).toString();
  }
  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File exists: ${this.path}`);
    fakeDisk.writeFile(this.path, []);
  }
  open() {
    if (!this.exists && Platform.OS === "android") this.create();
    fakeDisk.readFile(this.path);
    return new FileHandle(this.path);
  }
  delete() {
    fakeDisk.readFile(this.path);
    fakeDisk.deleteTree(this.path);
  }
  move(target) {
    fakeDisk.moveTree(this.path, target.path);
    Object.assign(this, target);
  }
}

export class Directory extends Entry {
  get exists() {
    return fakeDisk.isDirectory(this.path);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    const hasParent = fakeDisk.isDirectory(dirname(this.path));
    if ((this.exists && !idempotent) || (!hasParent && !intermediates)) {
      throw new Error(`Unable to create ${this.path}`);
    }
    fakeDisk.createDirectory(this.path);
  }
  move(target) {
    const nestedPath = `${target.path}/${basename(this.path)}`;
    fakeDisk.moveTree(this.path, target.exists ? nestedPath : target.path);
  }
}

export const Paths = {
  document: new Directory(`file://${DOCUMENTS_PATH}/`),
  info(uri) {
    const isDirectory = new Directory(uri).exists;
    const exists = isDirectory || new File(uri).exists;
    return { exists, isDirectory: exists ? isDirectory : null };
  },
};

export const legacy = {
  getFreeDiskStorageAsync: async () => fakeDisk.freeBytes,
  async readDirectoryAsync(uri) {
    const { exists, path } = new Directory(uri);
    if (!exists) throw new Error(`No such directory: ${path}`);
    return fakeDisk.listChildren(path).map((childPath) => basename(childPath));
  },
  async writeAsStringAsync(uri, text, { encoding = "utf8" } = {}) {
    fakeDisk.writeFile(parseFileUri(uri), Buffer.from(text, encoding));
  },
  async copyAsync({ from, to }) {
    fakeDisk.writeFile(parseFileUri(to), fakeDisk.readFile(parseFileUri(from)));
  },
  async deleteAsync(uri, { idempotent = false } = {}) {
    if (!idempotent && !Paths.info(uri).exists)
      throw new Error(`No such entry: ${uri}`);
    fakeDisk.deleteTree(parseFileUri(uri));
  },
};
