import { useEffect } from "react";
import { ANIMATION_DURATION_MS } from "@/constants/sizes";
import { WORD_DURATION_MS } from "@/constants/words";
import { drawCropGuide } from "@/overlay/drawCropGuide";
import { drawOverlay } from "@/overlay/drawOverlay";
import { useServices } from "./useServices";
import { useSetting } from "./useSetting";
import { useSharedPicture } from "./useSharedPicture";

function isWordFading(word, timeMs) {
  if (!word) return false;
  const ageMs = timeMs - word.startT;
  return (
    ageMs < ANIMATION_DURATION_MS ||
    ageMs > WORD_DURATION_MS - ANIMATION_DURATION_MS
  );
}

/** Returns a shared picture of the live overlay, redrawn at most once per display frame. */
export function useOverlayPicture(resources, layout) {
  const { adapters, liveOverlay } = useServices();
  const [hasCropGuide] = useSetting("cropGuide");
  const [picture, redrawPicture] = useSharedPicture();

  useEffect(() => {
    if (!resources) return undefined;
    const { width, height } = layout.frame;
    let requestId = null;

    function requestRedraw() {
      requestId ??= requestAnimationFrame(() => {
        requestId = null;
        const state = liveOverlay.store.getState();
        const timeMs = adapters.system.getTimeMs();
        redrawPicture((canvas) => {
          if (hasCropGuide) drawCropGuide(canvas, resources, { width, height });
          drawOverlay(canvas, resources, state, {
            width,
            height,
            timeMs,
            insets: layout.insets,
          });
        });
        if (isWordFading(state.word, timeMs)) requestRedraw();
      });
    }

    requestRedraw();
    const unsubscribeOverlay = liveOverlay.store.subscribe(requestRedraw);
    return () => {
      unsubscribeOverlay();
      if (requestId !== null) cancelAnimationFrame(requestId);
    };
  }, [adapters, liveOverlay, resources, layout, hasCropGuide, redrawPicture]);

  return picture;
}
