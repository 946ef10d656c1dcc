const DIRECTORY = "directory";
const DEFAULT_CAPACITY_BYTES = 64 * 2 ** 30;

const getParentPath = (path) => path.split("/").slice(0, -1).join("/");

/**
 * An in-memory `files` adapter. `entries` maps each path to its bytes or to "directory"; pass the
 * same map to a second instance to simulate a relaunch.
 *
 * `onBeforeMutation(operation, path)` may throw to fail the operation. `onChange(path)` runs after
 * an entry is set or deleted.
 */
export function createFakeFiles({
  entries = new Map(),
  capacityBytes = DEFAULT_CAPACITY_BYTES,
  onBeforeMutation,
  onChange,
} = {}) {
  const isDirectory = (path) => path === "" || entries.get(path) === DIRECTORY;
  const isFile = (path) => entries.has(path) && !isDirectory(path);
  const listFilePaths = () => [...entries.keys()].filter(isFile);
  const listSubtree = (rootPath) =>
    [...entries.keys()].filter((path) => `${path}/`.startsWith(`${rootPath}/`));
  const countUsedBytes = () =>
    listFilePaths().reduce((sum, path) => sum + entries.get(path).length, 0);
  const countFreeBytes = () => Math.max(0, capacityBytes - countUsedBytes());

  function setEntry(path, entry) {
    entries.set(path, entry);
    onChange?.(path);
  }

  function removeEntry(path) {
    entries.delete(path);
    onChange?.(path);
  }

  function assertRelative(path) {
    if (path.split("/").some((name) => ["", ".", ".."].includes(name))) {
      throw new Error(`path must be relative and normalised, received ${path}`);
    }
  }

  function assertWritable(path) {
    assertRelative(path);
    if (isDirectory(path)) throw new Error(`${path} is a directory`);
    if (!isDirectory(getParentPath(path))) {
      throw new Error(`parent directory of ${path} does not exist`);
    }
  }

  function readBytes(path) {
    if (!isFile(path)) throw new Error(`file ${path} does not exist`);
    return entries.get(path);
  }

  /** On a full disk this stores the bytes that fit and then throws, like a short write. */
  function storeBytes(path, bytes) {
    assertWritable(path);
    const maxSize = countFreeBytes() + (entries.get(path)?.length ?? 0);
    setEntry(path, bytes.subarray(0, maxSize));
    if (bytes.length > maxSize) {
      throw new Error(`wrote ${maxSize} of ${bytes.length} bytes to ${path}`);
    }
  }

  function openReader(path) {
    const bytes = readBytes(path);
    let isOpen = true;
    return {
      size: bytes.length,
      readBytes(start, end) {
        if (!isOpen) throw new Error(`reader of ${path} is closed`);
        return bytes.slice(start, end);
      },
      close() {
        isOpen = false;
      },
    };
  }

  function openWriter(path) {
    onBeforeMutation?.("openWriter", path);
    storeBytes(path, new Uint8Array(0));
    let isOpen = true;
    return {
      writeBytes(bytes, position) {
        if (!isOpen) throw new Error(`writer of ${path} is closed`);
        onBeforeMutation?.("writeBytes", path);
        const previousBytes = readBytes(path);
        const size = Math.max(previousBytes.length, position + bytes.length);
        const nextBytes = new Uint8Array(size);
        nextBytes.set(previousBytes);
        nextBytes.set(bytes, position);
        storeBytes(path, nextBytes);
      },
      close() {
        isOpen = false;
      },
    };
  }

  return {
    openReader,
    openWriter,
    getUri: (path) => `file:///documents/${path}`,
    getFreeBytes: async () => countFreeBytes(),
    getFileSize: async (path) => (isFile(path) ? readBytes(path).length : null),
    readText: async (path) =>
      isFile(path) ? new TextDecoder().decode(readBytes(path)) : null,
    listDirectory: async (directoryPath) =>
      [...entries.keys()]
        .filter((path) => getParentPath(path) === directoryPath)
        .map((path) => path.split("/").at(-1)),
    async createDirectory(directoryPath) {
      onBeforeMutation?.("createDirectory", directoryPath);
      assertRelative(directoryPath);
      directoryPath.split("/").forEach((_, index, names) => {
        const path = names.slice(0, index + 1).join("/");
        if (isFile(path)) throw new Error(`${path} is a file`);
        setEntry(path, DIRECTORY);
      });
    },
    async writeText(path, text) {
      onBeforeMutation?.("writeText", path);
      storeBytes(path, Uint8Array.from(new TextEncoder().encode(text)));
    },
    async copyFile(sourcePath, targetPath) {
      onBeforeMutation?.("copyFile", targetPath);
      storeBytes(targetPath, readBytes(sourcePath));
    },
    async moveEntry(sourcePath, targetPath) {
      onBeforeMutation?.("moveEntry", targetPath);
      if (!entries.has(sourcePath)) {
        throw new Error(`${sourcePath} does not exist`);
      }
      assertWritable(targetPath);
      for (const path of listSubtree(sourcePath)) {
        setEntry(targetPath + path.slice(sourcePath.length), entries.get(path));
        removeEntry(path);
      }
    },
    async deleteEntry(path) {
      onBeforeMutation?.("deleteEntry", path);
      listSubtree(path).forEach(removeEntry);
    },

    // Synchronous controls for tests and other fakes. They are not part of the adapter interface.
    entries,
    listFilePaths,
    readBytes,
    writeBytes(path, bytes) {
      onBeforeMutation?.("writeBytes", path);
      storeBytes(path, bytes);
    },
    setFreeBytes(freeBytes) {
      capacityBytes = countUsedBytes() + freeBytes;
    },
    setMutationHook(hook) {
      onBeforeMutation = hook;
    },
  };
}
