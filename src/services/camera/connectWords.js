import { generateUnusedWord } from "@/words/generateWord";
import { loadVocabulary } from "@/words/loadVocabulary";
import { startWordSchedule } from "@/words/startWordSchedule";

/** Puts random words into the live OverlayState while words are enabled and the camera runs. */
export function connectWords({ adapters, settings, camera, liveOverlay }) {
  const { getRandom, getTimeMs } = adapters.system;
  const usedWords = new Set();
  let stopWordSchedule = null;

  function showWord() {
    const language = settings.store.getState().wordLanguage;
    const text = generateUnusedWord(
      loadVocabulary(language),
      usedWords,
      getRandom,
    );
    liveOverlay.store.mergeState({
      word: { text, language, startT: getTimeMs() },
    });
  }

  function hideWord() {
    liveOverlay.store.mergeState({ word: null });
  }

  function updateSchedule() {
    const shouldRun =
      settings.store.getState().wordsEnabled &&
      camera.store.getState().isRunning;
    if (shouldRun) {
      stopWordSchedule ??= startWordSchedule({
        getRandom,
        onShow: showWord,
        onHide: hideWord,
      });
    } else {
      stopWordSchedule?.();
      stopWordSchedule = null;
    }
  }

  settings.store.subscribe(updateSchedule);
  camera.store.subscribe(updateSchedule);
}
