import { useCallback, useEffect } from "react";
import { drawLook } from "@/overlay/drawLook";
import { useServices } from "./useServices";
import { useSharedPicture } from "./useSharedPicture";

/** Returns a shared picture of the camera frame in `look`, and the `onLookImage` handler that redraws it. */
export function useLookPicture(
  resources,
  { width, height },
  { look, isVisible },
) {
  const { adapters } = useServices();
  const [picture, redrawPicture] = useSharedPicture();

  const handleLookImage = useCallback(
    (image) => {
      try {
        if (!resources || !isVisible) return;
        const timeMs = adapters.system.getTimeMs();
        redrawPicture((canvas) =>
          drawLook(canvas, resources, { image, rotation: 0 }, look, {
            width,
            height,
            timeMs,
          }),
        );
      } finally {
        image.dispose();
      }
    },
    [adapters, resources, width, height, look, isVisible, redrawPicture],
  );

  useEffect(() => {
    if (!isVisible) redrawPicture(() => {});
  }, [isVisible, redrawPicture]);

  return [picture, handleLookImage];
}
