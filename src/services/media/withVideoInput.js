import { CustomSource, Input, MP4, QTFF } from "mediabunny";

const READ_CACHE_BYTES = 2 ** 20;

/** Opens the MP4 or QuickTime file at `path` as a mediabunny Input for the duration of `callback`. */
export async function withVideoInput({ files }, path, callback) {
  const reader = files.openReader(path);
  const source = new CustomSource({
    getSize: () => reader.size,
    read: (start, end) => reader.readBytes(start, end),
    prefetchProfile: "fileSystem",
    maxCacheSize: READ_CACHE_BYTES,
  });
  const input = new Input({ formats: [MP4, QTFF], source });
  try {
    return await callback(input);
  } finally {
    input.dispose();
    reader.close();
  }
}
