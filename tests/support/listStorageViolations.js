const OWNED_FILE =
  /^captures\/([0-9a-f-]{36})\/(capture\.json|summary\.json|thumbnail\.jpg|media\.(jpg|mp4)|(track|events)\/\d+\.json|source\/[^/]+)$/;

/** Describes each orphan file, orphan key, unfinished status and row without files, for the listed `captures`. */
export function listStorageViolations({ files, keyValueStore }, captures) {
  const captureIds = captures.map((capture) => capture.id);
  const paths = files.listFilePaths();
  const keys = [...keyValueStore.entries.keys()].filter(
    (key) => key !== "settings:v1",
  );
  const requiredPaths = captures.flatMap((capture) =>
    capture.status === "ready"
      ? [capture.filePath, capture.thumbPath]
      : [capture.sourcePath],
  );

  return [
    ...paths
      .filter((path) => !captureIds.includes(OWNED_FILE.exec(path)?.[1]))
      .map((path) => `orphan file ${path}`),
    ...keys
      .filter((key) => !captureIds.includes(key.split(":")[2]))
      .map((key) => `orphan key ${key}`),
    ...captureIds
      .filter((id) => !keys.includes(`capture:v1:${id}`))
      .map((id) => `missing row ${id}`),
    ...captures
      .filter(({ status }) => status !== "ready" && status !== "failed")
      .map(({ status }) => `status ${status}`),
    ...requiredPaths
      .filter((path) => !paths.includes(path))
      .map((path) => `missing file ${path}`),
  ];
}
