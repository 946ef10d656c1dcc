import { LOCK_FRAME_COUNT } from "@/constants/locks";
import { computeIou } from "@/detection/boxes";

const MIN_MATCH_IOU = 0.2;

/** `entries` holds `{ id, box, missCount }` for each recently seen figure. */
export function createIdRegistry() {
  "worklet";
  return { nextId: 1, entries: [] };
}

/** Returns the id of the entry that matches each box, or null. The best overlaps are matched first. */
function matchBoxes(boxes, entries) {
  "worklet";
  const pairs = boxes
    .flatMap((box, index) =>
      entries.map((entry) => ({
        index,
        id: entry.id,
        iou: computeIou(box, entry.box),
      })),
    )
    .filter((pair) => pair.iou >= MIN_MATCH_IOU)
    .sort((first, second) => second.iou - first.iou);

  const ids = boxes.map(() => null);
  pairs.forEach(({ index, id }) => {
    if (ids[index] === null && !ids.includes(id)) ids[index] = id;
  });
  return ids;
}

/**
 * Returns one id per pose of this update, matched by box overlap only, and updates `registry`.
 * A missing figure retains its id for as long as its lock would stay open.
 */
export function assignIds(registry, poses) {
  "worklet";
  const boxes = poses.map((pose) => pose.box);
  const ids = matchBoxes(boxes, registry.entries).map(
    (id) => id ?? registry.nextId++,
  );
  const missingEntries = registry.entries
    .filter((entry) => !ids.includes(entry.id))
    .map(({ id, box, missCount }) => ({ id, box, missCount: missCount + 1 }))
    .filter((entry) => entry.missCount < LOCK_FRAME_COUNT);
  registry.entries = boxes
    .map((box, index) => ({ id: ids[index], box, missCount: 0 }))
    .concat(missingEntries);
  return ids;
}
