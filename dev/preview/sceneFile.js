import { get, set } from "idb-keyval";
import { setOptions } from "./options";

const STORAGE_KEY = "sceneFile";

/** Makes a picture or video `file` the camera's scene. */
export async function selectSceneFile(file) {
  // The camera reloads only when `scene` changes, and it may already be "file".
  setOptions({ scene: "hallway-empty" });
  await set(STORAGE_KEY, file);
  setOptions({ scene: "file" });
}

export async function loadSceneFile() {
  const file = await get(STORAGE_KEY);
  if (!file) throw new Error('scene is "file", but no file has been selected');
  return file;
}
