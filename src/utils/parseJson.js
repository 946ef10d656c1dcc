/** Returns the parsed value, or null when `text` is null or not valid JSON. */
export function parseJson(text) {
  "worklet";
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
