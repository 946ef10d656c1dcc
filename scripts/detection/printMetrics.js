/** Prints a flat object of numbers and nulls, as a table or as one line of JSON. */
export function printMetrics(metrics, { isJson }) {
  const entries = Object.entries(metrics).map(([key, value]) => [
    key,
    typeof value === "number" ? Number(value.toFixed(3)) : value,
  ]);
  if (isJson) {
    console.log(JSON.stringify(Object.fromEntries(entries)));
    return;
  }
  const keyWidth = Math.max(...entries.map(([key]) => key.length));
  for (const [key, value] of entries) {
    console.log(`${key.padEnd(keyWidth)}  ${value ?? "n/a"}`);
  }
}
