export const CAPTURES_DIRECTORY = "captures";

/** Holds every unfinished or derived file. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = `${CAPTURES_DIRECTORY}/temporary`;

export const TOMBSTONE_SUFFIX = ".deleted";

export const MEDIA_FORMATS = {
  photo: { extension: "jpg", mimeType: "image/jpeg" },
  video: { extension: "mp4", mimeType: "video/mp4" },
};

export function getCapturePaths(captureId) {
  const directory = `${CAPTURES_DIRECTORY}/${captureId}`;
  return {
    directory,
    row: `${directory}/capture.json`,
    thumbnail: `${directory}/thumbnail.jpg`,
    summary: `${directory}/summary.json`,
    sourceDirectory: `${directory}/source`,
    trackDirectory: `${directory}/track`,
    eventsDirectory: `${directory}/events`,
    temporaryDirectory: `${TEMPORARY_DIRECTORY}/${captureId}`,
  };
}

export function getMediaPath(captureId, kind) {
  return `${getCapturePaths(captureId).directory}/media.${MEDIA_FORMATS[kind].extension}`;
}
