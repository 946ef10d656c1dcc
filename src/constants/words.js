export const MIN_WORD_INTERVAL_MS = 10000;
export const MAX_WORD_INTERVAL_MS = 20000;
export const WORD_DURATION_MS = 3000;
