import { createWorker } from "./createWorker";

/** Photos and thumbnails have their own thread, so that they do not wait for a video export. */
export const photoWorker = createWorker("photo-export");
