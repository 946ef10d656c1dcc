import { Skia } from "@shopify/react-native-skia";
import { useCallback, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

function recordPicture(drawContent) {
  const recorder = Skia.PictureRecorder();
  try {
    drawContent(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  } finally {
    recorder.dispose();
  }
}

/** Returns a shared value for `<Picture>`, and a function that redraws it without a React render. */
export function useSharedPicture() {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useSharedValue(emptyPicture);

  const redrawPicture = useCallback(
    (drawContent) => {
      // The UI thread reads the picture, so only that thread can know when it is safe to dispose.
      scheduleOnUI((nextPicture) => {
        "worklet";
        const previousPicture = picture.value;
        picture.value = nextPicture;
        previousPicture.dispose();
      }, recordPicture(drawContent));
    },
    [picture],
  );

  return [picture, redrawPicture];
}
