import fs from "node:fs";
import path from "node:path";

import * as v from "valibot";

const stillEntries = {
  file: v.string(),
  crop: v.pipe(v.array(v.number()), v.length(4)),
};

const manifestSchema = v.object({
  people: v.array(
    v.object({
      ...stillEntries,
      expectedCount: v.nullable(v.number()),
      isFullBody: v.boolean(),
      persons: v.array(
        v.object({
          area: v.number(),
          keypoints: v.pipe(v.array(v.number()), v.length(51)),
        }),
      ),
    }),
  ),
  empty: v.array(v.object(stillEntries)),
  sequences: v.array(
    v.object({ directory: v.string(), expectedCount: v.number() }),
  ),
});

function readManifest(manifestPath) {
  try {
    return v.parse(
      manifestSchema,
      JSON.parse(fs.readFileSync(manifestPath, "utf8")),
    );
  } catch (error) {
    const reason = v.isValiError(error)
      ? v.summarize(error.issues)
      : error.message;
    throw new Error(`Cannot read the manifest ${manifestPath}:\n${reason}`);
  }
}

/** Reads and validates `manifest.json`, adding `filePath` to each still and `filePaths` to each sequence. */
export function readDataset(directory) {
  const manifest = readManifest(path.join(directory, "manifest.json"));
  const addFilePath = (still) => ({
    ...still,
    filePath: path.join(directory, still.file),
  });
  return {
    people: manifest.people.map(addFilePath),
    empty: manifest.empty.map(addFilePath),
    sequences: manifest.sequences.map((sequence) => ({
      ...sequence,
      filePaths: fs
        .readdirSync(path.join(directory, sequence.directory))
        .filter((name) => /\.(jpe?g|png)$/i.test(name))
        .sort()
        .map((name) => path.join(directory, sequence.directory, name)),
    })),
  };
}
