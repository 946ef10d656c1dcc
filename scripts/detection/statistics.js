/** Returns the mean of numbers or the rate of booleans, or null when `values` is empty. */
export function computeMean(values) {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + Number(value), 0) / values.length;
}

/** Returns the median, or null when `values` is empty. */
export function computeMedian(values) {
  if (values.length === 0) return null;
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}
