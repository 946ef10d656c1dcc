import { Skia } from "@shopify/react-native-skia";
import { useCallback, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

function recordPicture(drawContent) {
  const recorder = Skia.PictureRecorder();
  try {
    drawContent(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

function disposePicture(picture) {
  picture.dispose();
}

/** Returns a shared value for `<Picture>`, and a function that redraws it without a React render. */
export function useSharedPicture() {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useSharedValue(emptyPicture);

  const redrawPicture = useCallback(
    (drawContent) => {
      // Both threads read the current picture, so the UI thread replaces it and this one then disposes it.
      scheduleOnUI((nextPicture) => {
        "worklet";
        const previousPicture = picture.value;
        picture.value = nextPicture;
        scheduleOnRN(disposePicture, previousPicture);
      }, recordPicture(drawContent));
    },
    [picture],
  );

  return [picture, redrawPicture];
}
