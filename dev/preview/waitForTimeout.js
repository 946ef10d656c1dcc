export const waitForTimeout = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));
