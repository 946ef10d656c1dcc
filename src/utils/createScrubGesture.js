import { Gesture } from "react-native-gesture-handler";

const ACTIVATION_OFFSET = 4;
const VERTICAL_SCROLL_OFFSET = 16;

/** Returns a tap or horizontal drag that calls the worklet `onScrub(x, isDragging)`. A vertical drag scrolls. */
export function createScrubGesture(onScrub) {
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-VERTICAL_SCROLL_OFFSET, VERTICAL_SCROLL_OFFSET])
    .onUpdate(({ x }) => onScrub(x, true))
    .onEnd(({ x }) => onScrub(x, false));
  const tap = Gesture.Tap()
    .maxDistance(VERTICAL_SCROLL_OFFSET)
    .onStart(({ x }) => onScrub(x, false));
  return Gesture.Race(pan, tap);
}
