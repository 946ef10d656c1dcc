export const GALLERY_COLUMN_COUNT = 3;

/** Converts `captures` (newest first) to list rows: a "day" heading, then that day's "tiles" rows. */
export function buildGalleryRows(captures) {
  const rows = [];
  let currentDay = null;
  for (const capture of captures) {
    const date = new Date(capture.createdAt);
    if (date.toDateString() !== currentDay) {
      currentDay = date.toDateString();
      rows.push({ type: "day", key: `day-${capture.id}`, date });
    }
    const lastRow = rows.at(-1);
    if (
      lastRow.type === "tiles" &&
      lastRow.captures.length < GALLERY_COLUMN_COUNT
    )
      lastRow.captures.push(capture);
    else rows.push({ type: "tiles", key: capture.id, captures: [capture] });
  }
  return rows;
}
