import { VERTICAL_RATIO } from "@/constants/captures";

export const TOP_BAR_HEIGHT = 60;

const FIXED_RATIOS = { "9:16": VERTICAL_RATIO, "3:4": 3 / 4 };

/**
 * Fits the viewfinder of `aspect` into a screen of `width` × `height`; "full" fills the screen.
 * `insets` are the parts of the viewfinder that lie beneath the top bar and the bottom controls.
 */
export function computeViewfinderLayout({
  aspect,
  width,
  height,
  safeAreaTop,
  controlsHeight,
}) {
  const aspectRatio = FIXED_RATIOS[aspect] ?? width / height;
  const frameHeight = Math.min(height, width / aspectRatio);
  const frameWidth = frameHeight * aspectRatio;
  const topBarBottom = safeAreaTop + TOP_BAR_HEIGHT;
  const top = Math.min(
    aspect === "3:4" ? topBarBottom : safeAreaTop,
    height - frameHeight,
  );
  return {
    aspectRatio,
    frame: { top, width: frameWidth, height: frameHeight },
    insets: {
      top: Math.max(0, topBarBottom - top),
      bottom: Math.max(0, top + frameHeight - (height - controlsHeight)),
    },
  };
}
