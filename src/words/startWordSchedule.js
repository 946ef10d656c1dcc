import {
  MAX_WORD_INTERVAL_MS,
  MIN_WORD_INTERVAL_MS,
  WORD_DURATION_MS,
} from "@/constants/words";

/** Calls `onShow` every 10–20 s, measured between onsets, and `onHide` 3 s after each. Returns a stop function. */
export function startWordSchedule({ getRandom, onShow, onHide }) {
  let showTimeoutId;
  let hideTimeoutId;

  function scheduleNextWord() {
    const delayMs =
      MIN_WORD_INTERVAL_MS +
      getRandom() * (MAX_WORD_INTERVAL_MS - MIN_WORD_INTERVAL_MS);
    showTimeoutId = setTimeout(() => {
      hideTimeoutId = setTimeout(onHide, WORD_DURATION_MS);
      scheduleNextWord();
      onShow();
    }, delayMs);
  }

  scheduleNextWord();
  return function stopWordSchedule() {
    clearTimeout(showTimeoutId);
    clearTimeout(hideTimeoutId);
    onHide();
  };
}
